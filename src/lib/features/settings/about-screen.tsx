import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BulletList } from '@/src/lib/components/bullet-list';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { NonGovernmentNotice } from '../profile/non-government-notice';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.about.title')} />}>
      <ScreenContent>
        <Row gap="md">
          <Illustration name="logo" width={56} height={56} />
          <Column fill>
            <Heading variant="title">{t('common.appName')}</Heading>
            <Text variant="small" color="textMuted">
              {t('auth.tagline')}
            </Text>
          </Column>
        </Row>
        <NonGovernmentNotice linksToSources />
        <BulletList
          title={t('settings.about.questionsTitle')}
          items={[
            t('settings.about.authored'),
            t('settings.about.notPastPapers'),
            t('settings.about.mistakes'),
          ]}
        />
        <BulletList
          title={t('settings.about.patternsTitle')}
          items={[t('settings.about.patterns'), t('settings.about.patternsChange')]}
        />
      </ScreenContent>
    </Screen>
  );
}
