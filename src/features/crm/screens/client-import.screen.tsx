import { useState } from 'react';

import { FileStep, type UploadedCsv } from '../components/client-import/file-step';
import { PreviewSteps } from '../components/client-import/preview-steps';

export function ClientImportScreen() {
  const [csv, setCsv] = useState<UploadedCsv>();
  return csv ? <PreviewSteps csv={csv} onRemoveFile={() => setCsv(undefined)} /> : <FileStep onUploaded={setCsv} />;
}
