import type { Translation } from '../../translation.types';
import type * as en from '../en/pdf';

export const pdf: Translation<typeof en.pdf> = {
  viewer: {
    pagePosition: 'Página {{pageNumber}} de {{pageCount}}',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    showOwnField: 'Dónde firmo',
    retryPage: 'La página no se cargó. Reintentar',
    offline: 'Sin conexión. Conéctate para cargar las páginas.',
    changedTitle: 'El documento ha cambiado',
    changedDescription: 'El archivo guardado ya no es el que se envió, así que no se puede mostrar ni firmar.',
    noPreviewTitle: 'Sin vista previa',
  },
  signature: {
    drawInstead: 'Dibujarla',
    change: 'Cambiar',
    drawnLabel: 'Tu firma dibujada',
    drawTitle: 'Dibuja tu firma',
    drawDescription: 'La guardamos en este teléfono para la próxima vez.',
    padLabel: 'Zona de firma',
    undo: 'Deshacer',
    useDrawing: 'Usar esta firma',
    useTypedName: 'Usar mi nombre escrito',
    unprintable: 'No podemos imprimir tu nombre en el PDF. Escríbelo con otras letras para firmar.',
    printedAs: 'El PDF mostrará tu nombre como {{name}}.',
    spell: 'Escribirlo',
    spellTitle: 'Escribe tu nombre',
    spellDescription: 'Así aparecerá en la copia firmada y en el certificado. Tu perfil no cambia.',
    spellLabel: 'Nombre con otras letras',
  },
  fields: {
    title: 'Casillas de firma',
    addSignersFirst: 'Añade primero un firmante.',
    nonePlaced: 'Opcional. Sin ellas, se firma en una página añadida.',
    somePlaced: 'Listas para {{placedCount}} de {{signerCount}}. El resto firma en una página añadida.',
    allPlaced: 'Listas para todos los firmantes',
    sealModes: {
      invisible:
        'Este archivo ya tiene una firma digital. Para que siga siendo válida, las páginas no llevarán casillas ni firmas, solo un sello invisible. El certificado indica quién firmó.',
      untouched:
        'Un sello podría dañar este archivo, así que queda intacto, sin casillas ni firmas. El certificado da fe de él e indica quién firmó.',
    },
    hint: 'Añade una casilla y arrástrala a su sitio.',
    types: { signature: 'Firma', date: 'Fecha' },
    labels: { signature: 'Casilla de firma de {{name}}', date: 'Casilla de fecha de {{name}}' },
    move: { up: 'Subir', down: 'Bajar', left: 'Mover a la izquierda', right: 'Mover a la derecha' },
    shrink: 'Hacer más pequeña',
    enlarge: 'Hacer más grande',
    signHere: 'Firmas aquí',
    page: 'Página {{pageNumber}}',
    fieldCount_one: '1 casilla',
    fieldCount_other: '{{count}} casillas',
    goToPage: 'Ir a la página',
    firstPage: 'Primera página',
    previousPage: 'Página anterior',
    nextPage: 'Página siguiente',
    lastPage: 'Última página',
    tooMany: 'Un documento puede tener hasta {{count}} casillas.',
    offline: 'Sin conexión. Conéctate para cargar páginas y guardar.',
    unavailableTitle: 'No se pueden colocar casillas',
    frozen: 'Este documento ya se envió, así que sus casillas no pueden cambiar.',
  },
  files: {
    signedCopy: 'Copia firmada',
    certificate: 'Certificado de firma',
    original: 'Original',
    share: 'Compartir: {{title}}',
    signerCount_one: '1 firmante',
    signerCount_other: '{{count}} firmantes',
    eventCount_one: '1 evento',
    eventCount_other: '{{count}} eventos',
    preparingCopy: 'Preparando la copia firmada',
    preparingCertificate: 'Preparando el certificado',
    preparingDescription: 'Suele tardar unos segundos.',
    changedDescription: 'Hay que restaurar el archivo guardado para sellarlo. Contacta con soporte.',
    sealModes: {
      invisible:
        'El archivo ya tenía una firma digital, así que la copia firmada solo añade un sello invisible. El certificado indica quién firmó.',
      untouched: 'El archivo no se podía sellar sin dañarlo, así que el certificado da fe de él. Guárdalos juntos.',
    },
  },
  verify: {
    title: 'Verificar un documento',
    heading: '¿Es el archivo auténtico?',
    description: 'Elige una copia firmada o un certificado para comprobar que viene de Handsel y no ha cambiado.',
    choose: 'Elegir un PDF',
    chooseAnother: 'Comprobar otro archivo',
    privacyTitle: 'El archivo no sale de tu teléfono',
    privacyDescription: 'Solo se envía su huella SHA-256.',
    shareTitle: 'Compartir la página de verificación',
    shareDescription: 'Para bancos o abogados que no tienen la app.',
    note: 'Handsel crea una firma electrónica simple con un sello de la plataforma.',
    offline: 'Sin conexión. Conéctate para verificar un archivo.',
    tooLarge: 'Ese archivo supera los 100 MB, demasiado para un teléfono. Usa la página de verificación.',
    outcomes: {
      signed_copy: {
        title: 'Copia firmada auténtica',
        description: 'Firmada por todos el {{time}}, y sin cambios desde entonces.',
      },
      certificate: { title: 'Certificado auténtico', description: 'Todos firmaron su documento el {{time}}.' },
      declined: {
        title: 'Certificado auténtico de un rechazo',
        description: 'Un firmante lo rechazó el {{time}}. El documento no se completó.',
      },
      cancelled: {
        title: 'Certificado auténtico de una cancelación',
        description: 'El documento se canceló el {{time}}, antes de que todos firmaran.',
      },
      unknown: {
        title: 'Modificado, o no firmado aquí',
        description:
          'Este archivo no coincide con ninguna copia firmada ni certificado. Pide al remitente el archivo que generó Handsel, o su certificado.',
      },
    },
  },
};

export const pdfErrors: Translation<typeof en.pdfErrors> = {
  fields_not_allowed: 'Este archivo debe quedar como está, así que no admite casillas de firma.',
  name_not_printable:
    'No podemos imprimir ese nombre. Usa letras latinas, cirílicas, griegas, árabes, devanagari, tailandesas, chinas, japonesas o coreanas.',
  not_previewable: 'Este archivo no se puede mostrar aquí. Compártelo para abrirlo en otra app.',
  pdf_processing_failed: 'No pudimos leer este PDF. Guárdalo de nuevo como PDF y prueba con el archivo nuevo.',
};
