import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Banner } from '../../ui/Banner';

export function KeepOpenBanner(): ReactElement {
  return (
    <Banner icon={Smartphone} message="Keep the app open. Shots are missed while the phone is locked." />
  );
}
