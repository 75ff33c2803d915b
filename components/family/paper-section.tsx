import { DesignRow } from '@/components/family/design-row';
import { RenameRow } from '@/components/family/rename-row';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { NameText } from '@/constants/strings/family';
import { SettingsText } from '@/constants/strings/settings';
import { useFamily } from '@/hooks/family/use-family';
import { renamePaper } from '@/lib/family/edits';

/** "America/Los_Angeles" is "Los Angeles". A zone that is only an offset has no city. */
const cityOf = (timeZone: string) => /^(?!Etc).*\/(.+)$/.exec(timeZone)?.[1]?.replaceAll('_', ' ');

export const PaperSection = () => {
  const { family, isEditor } = useFamily();
  return (
    <Section title={SettingsText.paper}>
      {isEditor ? (
        <RenameRow
          kind="paperName"
          name={family.paperName}
          save={(name) => renamePaper(family.id, name)}
        />
      ) : (
        <Row label={NameText.paperName.label} detail={family.paperName} />
      )}
      <DesignRow />
      <Row
        label={SettingsText.closing.label}
        detail={SettingsText.closing.value(cityOf(family.timeZone))}
      />
    </Section>
  );
};
