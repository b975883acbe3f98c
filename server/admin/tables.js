// What each import reads. The first column identifies a row.
import { memberNo } from '../../rules/account.js';
import { parseAmount } from '../../rules/amounts.js';
import * as field from '../../rules/fields.js';
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../../rules/refusal.js';
import { standardUnit } from '../../rules/units.js';
import { memberStore } from '../members/store.js';
import { pharmacyStore } from '../pharmacies/store.js';
import { productStore } from '../products/store.js';
import * as read from './cells.js';

const { cell } = read;
const name = cell(field.name);
const shortText = cell(field.text(LIMITS.name));
const freeText = cell(field.freeText);

const storeId = text => {
  const id = read.identifier(text).normalize('NFKC');
  if (!field.id.safeParse(id).success) {
    throw new Refusal('An id has up to 64 letters, digits and hyphens.');
  }
  return id;
};

export const TABLES = {
  products: {
    store: productStore,
    required: {
      code: read.barcode,
      name,
      effects: freeText,
      usageText: freeText,
    },
    optional: {
      precautions: freeText,
      strength: shortText,
      ingredients: cell(
        field.ingredients.min(
          1,
          'Name an ingredient, or leave the cell empty.',
        ),
        read.ingredientList,
      ),
      packQuantity: cell(field.quantity, read.packSize),
      dose: cell(field.dose, parseAmount),
      unit: cell(field.unit, standardUnit),
      slots: cell(field.slots, text => [...new Set(read.slotList(text))]),
    },
    check: ({ dose, unit }) => {
      // Left to the form's default, 10 mL would become 10 tablets.
      if (dose && !unit) {
        throw new Refusal('A dose needs its unit, such as tablet or mL.');
      }
    },
  },
  pharmacies: {
    store: pharmacyStore,
    required: {
      id: storeId,
      name,
      city: shortText,
      address: freeText,
      hours: freeText,
      acceptsPrescriptions: read.yesOrNo,
    },
  },
  members: {
    store: memberStore,
    required: {
      memberNo: cell(memberNo, read.identifier),
      name,
      birthDate: cell(field.date, read.calendarDate),
    },
  },
};
