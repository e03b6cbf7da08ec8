import { STORE_BEHAVIORS } from '@/dev/stand-ins/billing';
import type { Workbench } from '@/dev/workbench';

import KnobSelect from './knob-select';

export default function StoreSection({ ports: { billing }, services }: Workbench) {
  function refundPurchase() {
    billing.refundPurchase();
    // On a phone the next foreground event triggers this query.
    void services.pack.refreshOwnership();
  }

  return (
    <fieldset>
      <legend>Store</legend>
      <KnobSelect label="Store behavior" knob={billing.behavior} choices={STORE_BEHAVIORS} />
      <button onClick={billing.approvePendingPurchase}>Approve pending purchase</button>
      <button onClick={refundPurchase}>Refund</button>
    </fieldset>
  );
}
