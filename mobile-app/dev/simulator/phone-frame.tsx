import type { CSSProperties } from 'react';
import { IS_BROWSER } from './world';

const WIDEST_PHONE = 500;

export const isWiderThanPhone = () => IS_BROWSER && window.innerWidth > WIDEST_PHONE;

/** This same page, in a frame. A narrow view would not do, since screens measure their window. */
export function PhoneFrame() {
  return (
    <div style={desk}>
      <iframe title="Hypso" src={location.href} style={phone} />
    </div>
  );
}

const desk: CSSProperties = {
  display: 'flex',
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  background: 'dimgray',
};

const phone: CSSProperties = {
  width: 390,
  height: 844,
  maxWidth: '100vw',
  maxHeight: '100vh',
  border: 0,
  borderRadius: 12,
};
