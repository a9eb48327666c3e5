/** Each language under its own name, in the order that the spoken prompt gives. */
export const LANGUAGE_NAMES = { fr: 'Français', ee: 'Eʋegbe', kbp: 'Kabɩyɛ' };
