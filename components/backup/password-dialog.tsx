import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';

import Button from '@/components/ui/button';
import Dialog from '@/components/ui/dialog/dialog';
import DialogActions from '@/components/ui/dialog/dialog-actions';
import TextField, { type FieldProps } from '@/components/ui/form/text-field';
import Text from '@/components/ui/text';
import { newPasswordSchema } from '@/domain/backup/encryption';
import type { PasswordRequest } from '@/hooks/backup/use-password-request';
import { useLanguage } from '@/hooks/use-language';

const SECURE_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
const EMPTY_FORM = { password: '', confirmation: '' };

interface NewPasswordFieldProps extends Omit<FieldProps, 'value' | 'onChange'> {
  readonly control: Control<typeof EMPTY_FORM>;
  readonly name: keyof typeof EMPTY_FORM;
}

function NewPasswordField({ control, name, ...inputProps }: NewPasswordFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...SECURE_INPUT_PROPS}
      {...inputProps}
      ref={ref}
      autoComplete="new-password"
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}

function NewPasswordForm({ respond }: PasswordRequest) {
  const { t } = useLanguage();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: EMPTY_FORM,
    resolver: yupResolver(newPasswordSchema),
  });
  const submitForm = () => void handleSubmit(({ password }) => respond(password))();
  return (
    <>
      <Text tone="muted">{t('backup.password.warning')}</Text>
      <NewPasswordField
        autoFocus
        control={control}
        name="password"
        label={t('backup.password.label')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <NewPasswordField
        control={control}
        name="confirmation"
        label={t('backup.password.confirmation')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={() => respond(null)} />
        <Button label={t('backup.password.continue')} onPress={submitForm} />
      </DialogActions>
    </>
  );
}

function ExistingPasswordForm({ reason, respond }: PasswordRequest) {
  const { t } = useLanguage();
  const [password, setPassword] = useState('');
  const isEmpty = password === '';
  function submitForm() {
    if (!isEmpty) respond(password);
  }
  return (
    <>
      <Text tone="muted">{t('backup.password.enterHint')}</Text>
      <TextField
        {...SECURE_INPUT_PROPS}
        autoFocus
        autoComplete="current-password"
        returnKeyType="done"
        label={t('backup.password.label')}
        value={password}
        error={reason === 'wrongPassword' && isEmpty ? 'incorrectPassword' : undefined}
        onChange={setPassword}
        onSubmitEditing={submitForm}
      />
      <DialogActions>
        <Button look="quiet" label={t('common.cancel')} onPress={() => respond(null)} />
        <Button label={t('backup.password.continue')} disabled={isEmpty} onPress={submitForm} />
      </DialogActions>
    </>
  );
}

export default function PasswordDialog(request: PasswordRequest) {
  const { t } = useLanguage();
  const isNew = request.reason === 'export';
  return (
    <Dialog
      title={t(isNew ? 'backup.password.chooseTitle' : 'backup.password.enterTitle')}
      onDismiss={() => request.respond(null)}
    >
      {isNew ? <NewPasswordForm {...request} /> : <ExistingPasswordForm {...request} />}
    </Dialog>
  );
}
