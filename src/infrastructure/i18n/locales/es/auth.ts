import type { Translation } from '../../translation.types';
import type * as en from '../en/auth';

export const auth: Translation<typeof en.auth> = {
  title: 'Habla, acuerda y firma en un solo lugar',
  description: 'Escribe tu correo y te enviaremos un código de 6 dígitos. Sin contraseñas.',
  emailPlaceholder: 'nombre@empresa.com',
  sendCode: 'Enviar código',
  acceptance: 'Al continuar aceptas las',
  terms: 'Condiciones',
  and: 'y la',
  privacyPolicy: 'Política de privacidad',
  codeTitle: 'Revisa tu correo',
  nameTitle: '¿Cómo te llamas?',
  nameDescription: 'Aparece en los chats y en los documentos que firmas.',
  name: 'Tu nombre',
  company: 'Empresa (opcional)',
  useAnotherEmail: 'Usar otro correo',
  secondaryEmailTitle: 'Este correo no inicia sesión',
  secondaryEmailDescription:
    '{{email}} es un correo adicional de una cuenta que ya existe. Solo se entra con el correo principal de esa cuenta.',
  usePrimaryEmail: 'Usar mi correo principal',
  startNewAccount: 'Crear una cuenta nueva',
  newAccountTitle: '¿Crear una cuenta nueva?',
  newAccountDescription:
    'La cuenta nueva empieza vacía. {{email}} sale de la otra cuenta, avisamos a su titular y se cancelan los documentos que esperaban su firma.',
};

export const authErrors: Translation<typeof en.authErrors> = {
  secondary_email: 'Solo puedes iniciar sesión con tu correo principal.',
  sign_in_code_voided: 'Demasiados códigos incorrectos. Pide uno nuevo.',
};
