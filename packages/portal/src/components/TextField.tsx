import { Eye, EyeOff } from 'lucide-react';
import { useState } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  errorText?: string;
}

export function TextField({
  label,
  errorText,
  type,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  return (
    <Field label={label} errorText={errorText}>
      {controlProps => (
        <InputFrame>
          <input
            type={isPasswordShown ? 'text' : type}
            {...controlProps}
            {...props}
          />
          {type === 'password' && (
            <IconButton
              icon={isPasswordShown ? EyeOff : Eye}
              label={t(
                isPasswordShown ? 'common.hidePassword' : 'common.showPassword'
              )}
              onClick={() => setIsPasswordShown(!isPasswordShown)}
            />
          )}
        </InputFrame>
      )}
    </Field>
  );
}
