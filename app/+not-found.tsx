import { router } from 'expo-router';

import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { CommonText } from '@/constants/strings/common';

const { title, body, action } = CommonText.notFound;

const NotFound = () => (
  <Screen>
    <Scene drawing={PigeonLost} title={title} body={body}>
      <Button label={action} onPress={() => router.replace('/')} />
    </Scene>
  </Screen>
);

export default NotFound;
