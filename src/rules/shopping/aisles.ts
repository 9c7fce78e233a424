import { AISLES } from '../vocabulary/products';
import type { Aisle } from '../vocabulary/products';

/** Stored aisle ids can come from a restored file, so they are checked on use. */
export function isAisle(value: string): value is Aisle {
  return AISLES.some((aisle) => aisle === value);
}

/** Returns every aisle once: those of `storedOrder` first, then the rest in the default order. */
export function resolveAisleOrder(storedOrder: string[]): Aisle[] {
  return [...new Set([...storedOrder.filter(isAisle), ...AISLES])];
}

export function moveAisle(order: Aisle[], aisle: Aisle, direction: 'up' | 'down'): Aisle[] {
  const targetIndex = Math.max(0, order.indexOf(aisle) + (direction === 'up' ? -1 : 1));
  const otherAisles = order.filter((other) => other !== aisle);
  return [...otherAisles.slice(0, targetIndex), aisle, ...otherAisles.slice(targetIndex)];
}
