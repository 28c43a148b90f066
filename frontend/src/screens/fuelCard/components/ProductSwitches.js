import { useTranslation } from 'react-i18next';

import { Icon, ListCard, showErrorToast, SwitchRow } from '../../../components/ui';
import { PRODUCT_ICONS } from '../../../constants/fuelCards';
import { toggleProduct } from '../../../utils/fuelCards';

const DIVIDER_INSET = 50;

/** @param {string[] | null} [props.savingProducts] The list being saved. Until it is, the switches keep `products`. */
export function ProductSwitches({ title, products, savingProducts, onChange }) {
  const { t } = useTranslation();

  function setAllowed(product, isAllowed) {
    const nextProducts = toggleProduct(products, product, isAllowed);
    if (nextProducts.length === 0) showErrorToast({ code: 'product_required' });
    else if (!savingProducts) onChange(nextProducts);
  }

  return (
    <ListCard title={title} dividerInset={DIVIDER_INSET}>
      {Object.entries(PRODUCT_ICONS).map(([product, icon]) => (
        <SwitchRow
          key={product}
          leading={<Icon name={icon} />}
          title={t(`fuelCard.product.${product}`)}
          value={products.includes(product)}
          loading={Boolean(savingProducts) && savingProducts.includes(product) !== products.includes(product)}
          onValueChange={(isAllowed) => setAllowed(product, isAllowed)}
        />
      ))}
    </ListCard>
  );
}
