import type { ReactElement } from 'react';
import { DocumentScreen } from '@/components/document/DocumentScreen';

export default function MilitaryDocumentRoute(): ReactElement {
  return <DocumentScreen kind="document" />;
}
