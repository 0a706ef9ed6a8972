import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/card/card';
import { StackHeader } from '@/components/header/header';
import { Notice } from '@/components/notice/notice';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { Section } from '@/components/section/section';
import { getDeviceLanguage, type Language } from '@/infrastructure/i18n/i18n';
import { preferencesChanged, selectPreferences } from '@/infrastructure/preferences/preferences.slice';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';

import { RadioRow } from '../components/radio-row/radio-row';
import { ThemePicker } from '../components/theme-picker/theme-picker';
import { LANGUAGE_NAMES } from '../language-names';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function AppearanceScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <Screen background="grouped" header={<StackHeader title={t('profile.appearance.title')} />}>
      <ScreenScrollView>
        <Section title={t('profile.appearance.theme')}>
          <Card>
            <ThemePicker value={preferences.theme} onChange={(theme) => dispatch(preferencesChanged({ theme }))} />
          </Card>
        </Section>
        <Section title={t('profile.appearance.language')}>
          <RowGroup>
            <RadioRow
              title={t('profile.appearance.deviceLanguage')}
              subtitle={LANGUAGE_NAMES[getDeviceLanguage()]}
              isChecked={preferences.language === 'system'}
              onPress={() => dispatch(preferencesChanged({ language: 'system' }))}
            />
            {LANGUAGES.map((language) => (
              <RadioRow
                key={language}
                title={LANGUAGE_NAMES[language]}
                isChecked={preferences.language === language}
                onPress={() => dispatch(preferencesChanged({ language }))}
              />
            ))}
          </RowGroup>
        </Section>
        <Notice icon="mail-outline" message={t('profile.appearance.languageNote')} />
      </ScreenScrollView>
    </Screen>
  );
}
