import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar/avatar';
import { Button } from '@/components/button/button';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { StepHeading } from '@/components/step-heading/step-heading';
import { ProfileFields } from '@/domains/users/components/profile-fields/profile-fields';
import { profileSchema } from '@/domains/users/profile-schema';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { useUpdateProfileMutation } from '@/domains/users/users.service';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import { signOut } from '@/infrastructure/session/session.thunks';
import { useAppDispatch } from '@/infrastructure/store/store.hooks';
import { useThemedStyles } from '@/styles/theme.context';

import { createProfileSetupScreenStyles } from './profile-setup.screen.styles';

export function ProfileSetupScreen() {
  const styles = useThemedStyles(createProfileSetupScreenStyles);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();

  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { displayName: '', company: '' },
    onSubmit: (values) => updateProfile(values).unwrap(),
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <Screen
      footer={
        <ScreenFooter
          primaryAction={
            <Button label={t('common.continue')} isLoading={form.isSubmitting} onPress={form.submitForm} />
          }
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <Button
          variant="text"
          isCompact
          label={t('auth.useAnotherEmail')}
          onPress={() => dispatch(signOut())}
          style={styles.signOutButton}
        />
        <StepHeading
          illustration={<Avatar id={user.id} name={displayName} size={72} />}
          title={t('auth.nameTitle')}
          description={t('auth.nameDescription')}
        />
        <ProfileFields form={form} autoFocus />
      </ScreenScrollView>
    </Screen>
  );
}
