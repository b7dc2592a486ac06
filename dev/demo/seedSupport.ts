import {MINUTE} from '../../models/time';
import {askSupport} from '../../server/usecases/support/askSupport';
import {chooseMode} from '../../server/usecases/support/handOff';
import {demoPhones} from '../contracts/demoPhones';
import {type Ago, userWith} from './stage';

/** The buyer has talked with the assistant, and the member is waiting for a person. */
export async function seedSupport(ago: Ago): Promise<void> {
  const buyer = await userWith(ago(0), demoPhones.buyer);
  await askSupport(ago(15 * MINUTE), buyer, {text: 'đơn của mình tới đâu r'});
  await askSupport(ago(14 * MINUTE), buyer, {text: 'co mat ong nao duoi 200k ko'});

  const member = await userWith(ago(0), demoPhones.member);
  await chooseMode(ago(6 * MINUTE), member, 'human');
  await askSupport(ago(5 * MINUTE), member, {
    text: 'Đơn bát đĩa của mình là quà tân gia, nhờ bạn hỏi xưởng giao kịp trước cuối tuần được không?',
  });
}
