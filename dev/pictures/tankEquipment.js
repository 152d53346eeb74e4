import {computeNoise, repeatShape} from './perspective';

// These shapes use picture coordinates: 800 by 600.

export const BALL_TAP = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
  <path d="M150 118H236V150" stroke="#4C5A62" stroke-width="17"/>
  <path d="M150 114H232" stroke="#93A3AB" stroke-width="4"/>
  <rect x="216" y="104" width="38" height="28" rx="5" fill="#B8923C" stroke="#7C5F20" stroke-width="2"/>
  <path d="M254 120L312 160" stroke="#7C5F20" stroke-width="4"/>
  <circle cx="326" cy="169" r="20" fill="#D9742E"/><circle cx="320" cy="162" r="6" fill="#F7C59B"/>
  <rect x="378" y="92" width="44" height="20" rx="4" fill="#2F3B40"/>
  <path d="M386 112V190M400 112V250M414 112V310" stroke="#6C7A80" stroke-width="3"/>
</g>`;

export const INFLOW = `<path d="M229 156Q226 280 216 352H258Q246 280 243 156Z" fill="#DFF4FC" opacity=".85"/>
  <g fill="none" stroke="#FFF">${repeatShape(4, index => `<ellipse cx="237" cy="354" rx="${26 + index * 28}" ry="${5 + index * 6}" stroke-width="3" opacity="${0.8 - index * 0.18}"/>`)}</g>`;

export const PUMP = `<g fill="none" stroke-linecap="round">
  <ellipse cx="400" cy="512" rx="62" ry="13" fill="#000" opacity=".22"/>
  <path d="M428 470C560 470 500 180 580 70" stroke="#1F63A8" stroke-width="17"/>
  <path d="M428 466C554 466 496 180 576 70" stroke="#6AA6DD" stroke-width="4"/>
  <path d="M382 424Q400 392 418 424" stroke="#263238" stroke-width="6"/>
  <rect x="368" y="420" width="64" height="76" rx="14" fill="#E0A526"/>
  <rect x="377" y="430" width="9" height="54" rx="4" fill="#F7D682"/>
  <rect x="360" y="488" width="80" height="26" rx="7" fill="#263238"/>
</g>`;

export const BUCKET = `<ellipse cx="318" cy="546" rx="48" ry="10" fill="#000" opacity=".22"/>
  <path d="M276 470L286 542Q318 554 350 542L360 470Z" fill="#2274B8"/>
  <ellipse cx="318" cy="470" rx="42" ry="11" fill="#5E3A18" stroke="#7DB5E3" stroke-width="4"/>`;

export const SQUEEGEE = `<g stroke-linecap="round"><path d="M470 270L372 474" stroke="#C9A24B" stroke-width="7"/>
  <path d="M322 470L424 480" stroke="#243036" stroke-width="12"/></g>`;

export const CRACK = `<g fill="none" stroke-linejoin="round" stroke-linecap="round">
  <path d="M392 236Q384 290 396 350M408 250Q414 290 410 322" stroke="#9A4E1A" stroke-width="13" opacity=".5" filter="url(#soft)"/>
  <path d="M352 186L371 204L376 221L397 234L404 252L428 263L441 287M397 234L416 226L432 231M376 221L361 236" stroke="#2A211B" stroke-width="2.4"/>
  <ellipse cx="397" cy="238" rx="66" ry="64" stroke="#D32F2F" stroke-width="2.5" stroke-dasharray="9 6"/>
</g>`;

export const WORKER = `<g transform="translate(490 0)" fill="none" stroke-linecap="round" stroke-linejoin="round">
  <ellipse cy="506" rx="62" ry="11" fill="#000" opacity=".22"/>
  <path d="M-10 350L-24 420L-22 466M14 350L24 420L32 466" stroke="#DCE6EE" stroke-width="33"/>
  <path d="M-22 458V494H-40M32 458L35 494H18" stroke="#2C5F8A" stroke-width="26"/>
  <path d="M-4 252L3 340" stroke="#F3F7FA" stroke-width="68"/>
  <path d="M-28 336L35 332M12 222L20 332" stroke="#25A874" stroke-width="7"/>
  <path d="M-8 250L-16 306L-50 300" stroke="#C9D7E3" stroke-width="23"/>
  <circle cx="-54" cy="299" r="13" fill="#2C7FC4"/>
  <circle cx="-12" cy="194" r="23" fill="#DDAE8A"/>
  <path d="M-35 198H-8L-10 216Q-32 219 -35 198Z" fill="#FFF"/>
  <path d="M-38 185A27 29 0 0 1 16 185Z" fill="#F2C230"/>
  <path d="M-46 186H18" stroke="#D9A514" stroke-width="6"/>
</g>`;

/** A lance in the worker's hand and its spray, rotated by `angle` degrees. */
export function drawSpray(angle, color) {
  const droplets = repeatShape(70, index => {
    const distance = 40 + computeNoise(index + 2) * 150;
    const spread = (computeNoise(index + 31) - 0.5) * distance * 0.8;
    return `<circle cx="${(-80 - distance).toFixed(1)}" cy="${spread.toFixed(1)}" r="${1 + (index % 3) * 0.7}"/>`;
  });
  return `<path d="M452 304C470 470 600 560 820 520" fill="none" stroke="#20292D" stroke-width="6"/>
  <g transform="translate(436 299) rotate(${angle})">
    <path d="M-80 0L-255 -58Q-280 0 -255 58Z" fill="${color}" opacity=".7" filter="url(#soft)"/>
    <g fill="#FFF" opacity=".85">${droplets}</g>
    <path d="M18 0H-80" stroke="#37444A" stroke-width="7" stroke-linecap="round"/>
  </g>`;
}
