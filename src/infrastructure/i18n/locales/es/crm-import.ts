import type { Translation } from '../../translation.types';
import type * as en from '../en/crm-import';

export const crmImport: Translation<typeof en.crmImport> = {
  title: 'Importar clientes',
  introTitle: 'Trae tu lista de clientes',
  introDescription:
    'Elige un archivo CSV de Excel, Google u Outlook, de hasta 10 000 filas y 10 MB. Lo revisarás antes de añadir nada.',
  chooseFile: 'Elegir archivo',
  removeFile: 'Elegir otro archivo',
  mappingTitle: 'Asigna las columnas',
  mappingDescription:
    'Elige qué contiene cada columna. Si hay letras raras, vuelve a guardar el archivo como «CSV UTF-8».',
  hasHeader: 'La primera fila tiene los títulos',
  column: 'Columna {{number}}',
  columns: 'Columnas',
  fields: {
    name: 'Nombre completo',
    first_name: 'Nombre',
    last_name: 'Apellidos',
    company: 'Empresa',
    email: 'Correo',
    phone: 'Teléfono',
    notes: 'Notas',
    ignored: 'No importar',
  },
  reviewTitle: 'Revisa e importa',
  new: 'Nuevos',
  duplicates: 'Duplicados',
  invalid: 'No válidos',
  newSection: 'Se añadirán',
  invalidSection: 'Se omiten: corrígelos e importa de nuevo',
  duplicateSection: 'Se omiten: duplicados',
  row: 'Fila {{number}}',
  remaining: 'y {{count, number}} más',
  reasons: {
    duplicate: 'Mismo nombre, empresa, correo y teléfono',
    missing_name: 'No tiene nombre ni empresa.',
    invalid_email: '«{{value}}» no es un correo.',
    invalid_phone: '«{{value}}» no es un teléfono.',
    too_long: 'Esto es demasiado largo: «{{value}}»',
    too_many_cells: 'Tiene más valores que columnas. Pon entre comillas el texto con comas.',
  },
  submit_one: 'Importar 1 cliente',
  submit_other: 'Importar {{count, number}} clientes',
  nothingNew: 'Nada nuevo',
  imported_one: '1 cliente importado',
  imported_other: '{{count, number}} clientes importados',
};
