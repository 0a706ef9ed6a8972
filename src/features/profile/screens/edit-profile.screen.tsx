import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { DiscardGuard } from '@/components/discard-guard/discard-guard';
import { StackHeader } from '@/components/header/header';
import { InlineError } from '@/components/inline-error/inline-error';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen/screen';
import { useToast } from '@/components/toast/toast-provider';
import { ProfileFields } from '@/domains/users/components/profile-fields/profile-fields';
import { profileSchema } from '@/domains/users/profile-schema';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { useUpdateProfileMutation } from '@/domains/users/users.service';
import { useApiForm } from '@/infrastructure/forms/use-api-form.hook';
import type { ScreenProps } from '@/navigation/route-params';

import { AvatarEditor } from '../components/avatar-editor/avatar-editor';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { displayName, company } = useCurrentUser();
  const [updateProfile] = useUpdateProfileMutation();

  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { displayName, company },
    onSubmit: async (values) => {
      await updateProfile(values).unwrap();
      toast.showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<StackHeader title={t('profile.edit.title')} />}
      footer={
        <ScreenFooter
          primaryAction={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
        >
          <InlineError message={form.errorMessage} />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <AvatarEditor />
        <ProfileFields form={form} nameHint={t('profile.edit.nameHint')} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </Screen>
  );
}
