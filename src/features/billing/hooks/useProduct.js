import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

/** Returns undefined until the product has loaded, when it cannot load, and for a null `plan`. */
export const useProduct = plan => {
  const { billing, logError } = useServices();
  const [products, setProducts] = useState([]);

  useEffect(() => {
    if (plan !== null) {
      billing.getProducts().then(setProducts, logError);
    }
  }, [billing, logError, plan]);

  return products.find(product => product.plan === plan);
};
