import type { ReactElement } from 'react';
import { Gone } from '@/components/Gone';

export default function NotFound(): ReactElement {
  return <Gone title="Route Alarm" />;
}
