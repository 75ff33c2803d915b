import { Notice } from '@/components/ui/notice';
import { CommonText } from '@/constants/strings/common';
import { useOnline } from '@/hooks/use-online';

export const OfflineNotice = () =>
  useOnline() ? null : (
    <Notice tone="secondary" label={CommonText.offline.label} message={CommonText.offline.notice} />
  );
