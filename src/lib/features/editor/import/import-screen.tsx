import type { ReactElement } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BulletList } from '@/src/lib/components/bullet-list';
import { Card } from '@/src/lib/components/card';
import { IconTile } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { DownloadButtons } from './download-buttons';
import { PickFileButton } from './pick-file-button';

const TIP_KEYS = ['columns', 'languages', 'check', 'repeat', 'limits'] as const;

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('editor.areas.import.title')} />}>
      <ScreenContent>
        <BulletList
          title={t('editorImport.heading')}
          icon="check"
          iconColor="success"
          items={TIP_KEYS.map((key) => t(`editorImport.tips.${key}`))}
        />
        <Card>
          <Row gap="md">
            <IconTile name="file-table-outline" />
            <Column fill>
              <Heading variant="body">{t('editorImport.template')}</Heading>
              <Text variant="small" color="textMuted">
                {t('editorImport.templateSubtitle')}
              </Text>
            </Column>
          </Row>
          <DownloadButtons kind="template" />
        </Card>
        <ListGroup>
          <ListRow
            leading={<IconTile name="file-export-outline" />}
            title={t('editorExport.title')}
            subtitle={t('editorExport.subtitle')}
            onPress={() => router.push('/editor/export')}
          />
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        <PickFileButton
          label={t('editorImport.pickFile')}
          onUpload={(params) => router.push({ pathname: '/editor/import/[importId]', params })}
        />
      </ScreenFooter>
    </Screen>
  );
}
