import type {ReactElement} from 'react';
import {formatOriginCode, originLink} from '../../../../models/origin';
import {DEMO_ORIGIN_CODE} from '../../../contracts/demoOriginCode';
import {Section, Tile} from '../parts';
import type {Phone} from '../usePhone';

export function Origin({phone}: {phone: Phone}): ReactElement {
  const detail = formatOriginCode(DEMO_ORIGIN_CODE);
  return (
    <Section
      title="Proof of origin"
      hint="A delivered demo parcel. Any label that a factory prints can be held up to the webcam.">
      <div className="pairs">
        <Tile
          icon="qrcode-scan"
          title="In the app"
          detail={detail}
          onClick={() => phone.open(`origin/${DEMO_ORIGIN_CODE}`)}
        />
        <Tile
          icon="web"
          title="In a browser"
          detail={detail}
          onClick={() => window.open(originLink(window.location.origin, DEMO_ORIGIN_CODE))}
        />
      </div>
    </Section>
  );
}
