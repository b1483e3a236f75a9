import type { Customer, Vehicle } from '@/db/schema/customer-tables';
import { formatMoney } from '@/domain/money';
import type { Totals } from '@/domain/pricing';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { type Html, html, type HtmlValue } from './html';

type PrintedCustomer = Pick<Customer, 'name' | 'phone' | 'email' | 'address'>;
type PrintedVehicle = Pick<Vehicle, 'year' | 'make' | 'model' | 'color' | 'plate' | 'vin' | 'size'>;

interface PrintedSignature {
  /** Such as `Approved by`. */
  label: string;
  /** From `readSignatureDataUri`. Null prints that the signature is unavailable. */
  dataUri: string | null;
  signerName: string;
  /** Lines below the name, such as the time of signing. */
  details: readonly string[];
}

function renderMutedLines(lines: readonly string[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p class="muted">${line}</p>`);
}

/** A page can break between `blocks`, but neither inside one nor between the heading and the first. */
export function renderSection(title: string, blocks: readonly HtmlValue[]): Html {
  const [firstBlock, ...otherBlocks] = blocks;

  return html`
    <section>
      <div class="keep-together">
        <h2>${title}</h2>
        ${firstBlock}
      </div>
      ${otherBlocks.map((block) => html`<div class="keep-together">${block}</div>`)}
    </section>
  `;
}

export function renderCustomerAndVehicle(customer: PrintedCustomer, vehicle: PrintedVehicle): Html {
  const colorAndPlate = joinDetails([vehicle.color, vehicle.plate && `Plate ${vehicle.plate}`]);

  return html`
    <section class="columns">
      <div>
        <p class="label">Customer</p>
        <p class="strong">${customer.name}</p>
        ${renderMutedLines([joinDetails([customer.phone, customer.email]), customer.address])}
      </div>
      <div>
        <p class="label">Vehicle</p>
        <p class="strong">${formatVehicleName(vehicle)}</p>
        ${renderMutedLines([colorAndPlate, vehicle.vin && `VIN ${vehicle.vin}`])}
      </div>
    </section>
  `;
}

/** One row of a two-column table. `isTotal` sets it in bold below a heavy rule. */
export function renderAmountRow(label: string, cents: number, { isTotal = false } = {}): Html {
  return html`
    <tr class="${isTotal && 'total'}">
      <td>${label}</td>
      <td class="amount">${formatMoney(cents)}</td>
    </tr>
  `;
}

/** Prints each line and the total. `extraRows`, from `renderAmountRow`, follow the total. */
export function renderLineTable(totals: Totals, extraRows: readonly Html[] = []): Html {
  return html`
    <section>
      <table>
        <thead>
          <tr>
            <th>Service</th>
            <th class="amount">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${totals.displayLines.map((line) => renderAmountRow(line.label, line.cents))}
          ${renderAmountRow('Total', totals.totalCents, { isTotal: true })} ${extraRows}
        </tbody>
      </table>
    </section>
  `;
}

export function renderSignature({ label, dataUri, signerName, details }: PrintedSignature): Html {
  const image = dataUri
    ? html`<img alt="Signature" src="${dataUri}" />`
    : html`<p class="muted">Signature unavailable</p>`;

  return html`
    <div class="signature keep-together">
      <p class="label">${label}</p>
      <div class="signature-line">${image}</div>
      <p class="strong">${signerName}</p>
      ${renderMutedLines(details)}
    </div>
  `;
}
