import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ImportState } from '@/hooks/useImport';
import { useText } from '@/hooks/useText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = Pick<ImportState, 'source' | 'setSource' | 'chooseFile'>;

/** The pasted text, or the chosen file. */
export function SourceInput({ source, setSource, chooseFile }: Props): ReactElement {
  const t = useText();
  const pasted = source.name ? '' : source.text;
  return (
    <>
      {source.name ? (
        <Row icon="file-document-outline" label={source.name}>
          <IconButton
            icon="close"
            label={t('import.removeFile')}
            onPress={() => setSource({ text: '' })}
          />
        </Row>
      ) : (
        <>
          <Text variant="small" tone="muted">
            {t('import.paste')}
          </Text>
          <Field
            multiline
            autoCorrect={false}
            testID="import-text"
            label={t('import.paste')}
            placeholder={t('import.example')}
            value={pasted}
            style={styles.field}
            onChangeText={(text) => setSource({ ...source, text })}
          />
        </>
      )}
      {/* A file would replace what was pasted, and the preview needs the room. */}
      {pasted ? null : (
        <Button
          kind="plain"
          testID="import-file"
          label={t('import.chooseFile')}
          onPress={() => void chooseFile()}
        />
      )}
      {source.name || pasted ? null : (
        <Text variant="small" tone="muted" centered>
          {t('import.forms')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { height: 132, textAlignVertical: 'top' } });
