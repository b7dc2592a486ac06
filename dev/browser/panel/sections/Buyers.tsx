import type {ReactElement} from 'react';
import {formatPhone} from '../../../../models/fields';
import {demoPhones} from '../../../contracts/demoPhones';
import {Section, Tile} from '../parts';
import type {Phone} from '../usePhone';

function unusedNumber(): string {
  return `098${String(Date.now()).slice(-7)}`;
}

export function Buyers({phone}: {phone: Phone}): ReactElement {
  const signIn = (number: string): void => phone.open('home', {phone: number});
  return (
    <Section title="Buyers" hint="One tap signs the app in, with no code.">
      <div className="pairs">
        <Tile
          icon="account"
          title="Buyer"
          detail={formatPhone(demoPhones.buyer)}
          onClick={() => signIn(demoPhones.buyer)}
        />
        <Tile
          icon="crown"
          title="Member"
          detail={formatPhone(demoPhones.member)}
          onClick={() => signIn(demoPhones.member)}
        />
        <Tile
          icon="account-plus"
          title="New user"
          detail="Empty account"
          onClick={() => signIn(unusedNumber())}
        />
        <Tile
          icon="logout"
          title="Sign out"
          detail="To Welcome"
          onClick={() => phone.open('', {signOut: 'yes'})}
        />
      </div>
    </Section>
  );
}
