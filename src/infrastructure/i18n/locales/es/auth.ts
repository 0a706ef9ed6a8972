import type { Translation } from '../../translation.types';
import type * as en from '../en/auth';

export const auth: Translation<typeof en.auth> = {
  title: 'Habla, acuerda y firma\nen un solo lugar',
  description: 'Escribe tu correo y te enviaremos un código de 6 dígitos. Sin contraseñas.',
  emailPlaceholder: 'nombre@empresa.com',
  sendCode: 'Enviar código',
  acceptance: 'Al continuar aceptas',
  terms: 'Condiciones',
  privacyPolicy: 'Política de privacidad',
  codeTitle: 'Revisa tu correo',
  nameTitle: '¿Cómo te llamas?',
  nameDescription: 'Aparece en los chats y en los documentos que firmas.',
  name: 'Tu nombre',
  company: 'Empresa (opcional)',
  useAnotherEmail: 'Usar otro correo',
};

export const authErrors: Translation<typeof en.authErrors> = {
  sign_in_code_voided: 'Demasiados códigos incorrectos. Pide uno nuevo.',
};
