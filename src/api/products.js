import { productDetails } from '../../rules/fields';
import { server, withToken } from './client';

// Someone is waiting with a box in their hand, and can go on without an answer.
const IMPATIENT = { timeout: 4000, 'axios-retry': { retries: 0 } };

/** The master's product, or null when it has none. Rejects when it could not be asked. */
export const getProduct = async code => {
  try {
    // Parsed, because a Wi-Fi sign-in page answers 200 too.
    return productDetails.parse(
      await server.get(`/products/${code}`, {
        ...IMPATIENT,
        ...withToken(null),
      }),
    );
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
};
