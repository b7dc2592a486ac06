import {type Language, languages} from '../../models/language';
import type {Look} from './Device';
import type {Scene} from './screens';

type State = 'filled' | 'offline' | 'empty' | 'error' | 'unreachable';

export interface Shot extends Look {
  state: State;
}

/** What one page does: its visitor sees these scenes, each in these shots. */
export interface Round extends Pick<Scene, 'site' | 'as'> {
  market: 'demo' | 'unconnected' | 'bare';
  failing: boolean;
  language: Language;
  scenes: Scene[];
  shotsOf(scene: Scene): Shot[];
}

const phone = {width: 390, height: 844};
const smallPhone = {width: 320, height: 568};
const desktop = {width: 1280, height: 860, whole: true};

// A theme moves nothing, so it is enough that each meets each language and each width.
const looks: Record<Language, {wide: Look; narrow: Look; desk: Look}> = {
  vi: {
    wide: {theme: 'dark', ...phone},
    narrow: {theme: 'light', ...smallPhone, whole: true},
    desk: {theme: 'dark', ...desktop},
  },
  en: {
    wide: {theme: 'light', ...phone},
    narrow: {theme: 'dark', ...smallPhone, whole: true},
    desk: {theme: 'light', ...desktop},
  },
};

const isUsual = ({name, screen}: Scene) => name.endsWith(screen);

function shotsIn(language: Language, states: State[], scene: Scene): Shot[] {
  const {wide, narrow, desk} = looks[language];
  const all = scene.site === 'console' ? [desk, wide, narrow] : [wide, narrow];
  return states.flatMap(state =>
    (state === 'filled' ? all : isUsual(scene) ? [{...narrow, whole: false}] : []).map(look => ({
      ...look,
      state,
    })),
  );
}

const settings = [
  {market: 'demo', failing: false, states: ['filled', 'offline']},
  {market: 'unconnected', failing: false, states: ['filled']},
  {market: 'bare', failing: false, states: ['empty']},
  {market: 'demo', failing: true, states: ['error', 'unreachable']},
] as const;

/** A quick plan has only the usual views, filled, in one look. */
export function planRounds(scenes: Scene[], quick: boolean): Round[] {
  const visitors = new Map(scenes.map(({site, as}) => [`${site} ${as}`, {site, as}]));
  const rounds = settings.flatMap(({states, ...setting}) =>
    languages.flatMap(language =>
      [...visitors.values()].map(({site, as}) => {
        const shotsOf = (scene: Scene) => {
          const shots = shotsIn(language, [...states], scene);
          return quick
            ? shots
                .slice(0, 1)
                .filter(({state}) => state === 'filled' && language === 'vi' && isUsual(scene))
            : shots;
        };
        const own = scenes.filter(
          scene =>
            scene.site === site &&
            scene.as === as &&
            scene.unconnected === (setting.market === 'unconnected'),
        );
        return {
          ...setting,
          site,
          as,
          language,
          shotsOf,
          scenes: own.filter(scene => shotsOf(scene).length),
        };
      }),
    ),
  );
  return rounds.filter(round => round.scenes.length > 0);
}
