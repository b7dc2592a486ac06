import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RETURN_DAYS} from '../../../../../models/sellerProducts';
import {Card, Row, Stepper} from '../../../../components';
import type {ProductValues} from '../listing';

export function ReturnDaysField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<ProductValues, 'returnDays'>({name: 'returnDays'});
  const label = t('productForm.returnDays');
  return (
    <Card>
      <Row
        title={label}
        subtitle={t('productForm.returnDaysHint', RETURN_DAYS)}
        trailing={
          <Stepper
            label={label}
            min={RETURN_DAYS.least}
            max={RETURN_DAYS.most}
            value={field.value}
            onChange={field.onChange}
          />
        }
      />
    </Card>
  );
}
