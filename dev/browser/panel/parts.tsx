import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type {ReactElement, ReactNode} from 'react';
import {formatTime} from '../../../models/time';

type GlyphName = keyof typeof glyphs;

export function Glyph({name}: {name: GlyphName}): ReactElement {
  return (
    <span className="glyph" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}

interface SectionProps {
  title: string;
  hint: string;
  failure?: string;
  children: ReactNode;
}

export function Section({title, hint, failure, children}: SectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <div>
        <h2>{title}</h2>
        <small>{hint}</small>
      </div>
      {children}
      {failure && <p role="alert">{failure}</p>}
    </section>
  );
}

interface Captioned {
  title: string;
  detail: string;
}

function Caption({title, detail}: Captioned): ReactElement {
  return (
    <span className="grow">
      <b>{title}</b> <small>{detail}</small>
    </span>
  );
}

interface TileProps extends Captioned {
  icon: GlyphName;
  /** Shown in place of the icon. */
  picture?: string | null;
  badge?: string;
  onClick(): void;
}

export function Tile({icon, picture, badge, onClick, ...caption}: TileProps): ReactElement {
  return (
    <button className="tile" onClick={onClick}>
      {picture ? <img src={picture} alt="" /> : <Glyph name={icon} />}
      <Caption {...caption} />
      {badge && <span className="badge">{badge}</span>}
    </button>
  );
}

interface SwitchProps extends Captioned {
  on: boolean;
  onChange(on: boolean): void;
}

export function Switch({on, onChange, ...caption}: SwitchProps): ReactElement {
  return (
    <label className="switch">
      <Caption {...caption} />
      <input type="checkbox" role="switch" checked={on} onChange={() => onChange(!on)} />
    </label>
  );
}

interface MessageProps {
  to: string;
  subject?: string;
  text: string;
  at: string;
}

/** A code at the start of the text stands out. */
export function Message({to, subject, text, at}: MessageProps): ReactElement {
  const [, code, rest] = /^(\d{6})?(.*)$/s.exec(text) ?? [];
  return (
    <article className="message">
      <small>
        To {to} · {formatTime(at)}
      </small>
      {subject && <b>{subject}</b>}
      <p>
        {code && <strong>{code}</strong>}
        {rest}
      </p>
    </article>
  );
}
