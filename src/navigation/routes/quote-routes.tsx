import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { AddOnEditorScreen } from '@/screens/catalog/add-on-editor-screen';
import { AddOnsScreen } from '@/screens/catalog/add-ons-screen';
import { PackageEditorScreen } from '@/screens/catalog/package-editor-screen';
import { PackagesScreen } from '@/screens/catalog/packages-screen';
import { QuoteScreen } from '@/screens/quotes/quote-screen';

export type QuoteParamList = {
  /** Opens `quoteId`, or starts a new quote. */
  Quote: { quoteId?: string; customerId?: string; vehicleId?: string } | undefined;
  Packages: undefined;
  PackageEditor: { packageId: string } | undefined;
  AddOns: undefined;
  AddOnEditor: { addOnId: string } | undefined;
};

export function renderQuoteRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Quote" component={QuoteScreen} />
      <RootStack.Screen name="Packages" component={PackagesScreen} />
      <RootStack.Screen name="PackageEditor" component={PackageEditorScreen} />
      <RootStack.Screen name="AddOns" component={AddOnsScreen} />
      <RootStack.Screen name="AddOnEditor" component={AddOnEditorScreen} />
    </>
  );
}
