import { ImportSummary } from '@/components/contacts/import-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useContactImport } from '@/hooks/use-contact-import';
import { useFormat } from '@/hooks/use-format';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { importTexts } from '@/locales/contact-import';
import { limits } from '@shared/limits';
import { View } from 'react-native';

function Progress({ label, percent }: { label: string; percent: number }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Spinner />
        <Text variant="name">{label}</Text>
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </Card>
  );
}

export default function ContactImportScreen() {
  const t = useTexts(importTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const nav = useNavigate();
  const { fileName, progress, result, saved, failure, choose, save } = useContactImport();
  const count = result ? result.added + result.updated : 0;

  const footer = result && !progress && (
    <>
      <FieldError pinned error={failure} />
      {saved && <Notice tone="success" message={t('saved')} />}
      {saved || count === 0 ? (
        <Button label={common('done')} onPress={nav.back} />
      ) : (
        <Button label={t('import', { count, contacts: f.number(count) })} onPress={save} />
      )}
      <Button compact variant="plain" label={t('chooseAnother')} onPress={choose} />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={fileName} onBack={nav.back} footer={footer}>
      {!result && <Notice tone="danger" message={failure} />}
      {progress && <Progress label={t(progress.stage)} percent={Math.round(progress.done * 100)} />}
      {result && !progress && !saved && <Notice message={t(count ? 'preview' : 'nothingNew')} />}
      {result && !progress && <ImportSummary result={result} />}
      {!result && !progress && (
        <EmptyState
          icon="upload-file"
          title={t('startTitle')}
          message={t('startMessage', { contacts: f.number(limits.importContacts) })}
          action={{ label: t('choose'), onPress: choose }}
        />
      )}
    </Screen>
  );
}
