import type {ReactElement} from 'react';
import mark from '../../../console/mark.svg';
import {healthRoute, openApiRoute} from '../../../models/system';
import {demoPhones} from '../../contracts/demoPhones';
import {entranceLink} from '../../contracts/entrance';
import {useLive} from './devApi';
import {Glyph} from './parts';
import {columns} from './sections';
import {usePhone} from './usePhone';

const consoleLink = entranceLink({to: '/console/', phone: demoPhones.operator});

export function Panel(): ReactElement {
  const phone = usePhone();
  const health = useLive(healthRoute);
  return (
    <div className="desk">
      <div className="phone">
        <iframe title="App" ref={phone.frame} data-airplane-mode={phone.airplaneMode} />
      </div>
      <main>
        <header>
          <img src={mark} alt="" />
          <div className="grow">
            <h1>Tận Xưởng</h1>
            <small>The real app and server. This panel plays the world outside them.</small>
          </div>
          <a className="button" href={openApiRoute.path} target="_blank">
            OpenAPI
          </a>
          <a className="button primary" href={consoleLink} target="_blank">
            Console, as operator <Glyph name="open-in-new" />
          </a>
        </header>
        {health.failed && (
          <p role="alert">The server is not answering. Start it with npm run dev.</p>
        )}
        <div className="sections">
          {columns.map((sections, at) => (
            <div key={at}>
              {sections.map(Section => (
                <Section key={Section.name} phone={phone} />
              ))}
            </div>
          ))}
        </div>
      </main>
    </div>
  );
}
