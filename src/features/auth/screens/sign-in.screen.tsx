import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { Logo } from '@/components/logo/logo';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { StepHeading } from '@/components/step-heading/step-heading';
import { EMAIL_INPUT_PROPS, FormTextField } from '@/components/text-field/text-field';
import { emailSchema } from '@/infrastructure/forms/field-schemas';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import type { ScreenProps } from '@/navigation/route-params';
import { useThemedStyles } from '@/styles/theme.context';

import { createSignInScreenStyles } from './sign-in.screen.styles';
import { LegalLinks } from '../components/legal-links/legal-links';
import { useRequestSignInCodeMutation } from '../services/auth.service';

const signInSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const styles = useThemedStyles(createSignInScreenStyles);
  const { t } = useTranslation();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      const { challengeId } = await requestSignInCode({ email }).unwrap();
      navigation.navigate('SignInCode', { email, challengeId });
    },
  });

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.form}>
          <StepHeading illustration={<Logo size={72} />} title={t('auth.title')} description={t('auth.description')} />
          <FormTextField
            control={form.control}
            name="email"
            label={t('common.email')}
            placeholder={t('auth.emailPlaceholder')}
            icon="mail-outline"
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
            {...EMAIL_INPUT_PROPS}
          />
          <InlineError message={form.errorMessage} />
          <Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </View>
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}
