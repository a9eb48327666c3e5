/** Names and licences, which read the same in every language. */
export const CREDITS = {
  sources: [
    'ICAT, ITRA, ministère de l’Agriculture (Togo)',
    'CNRA (Côte d’Ivoire), CRIG (Ghana), ONCC (Cameroun), PhilRice (Philippines)',
    'AfricaRice, CBI, CIRAD, FAO, IFDC, IITA, IRRI, OMS, WOCAT',
    'Hesperian, Infonet-Biovision',
  ],
  languages: [
    'FLORES-200 (NLLB Team, Meta), CC BY-SA 4.0',
    'NTREX-128 (Federmann, Kocmi, Xin, Microsoft), CC BY-SA 4.0',
    'GATITOS (Jones, Caswell et al., Google), CC BY 4.0',
    'Open Ewe Contemporary Scriptures, © 1988, 2006, 2020 Biblica, Inc. (biblica.com, open.bible), CC BY-SA 4.0',
    'MediaWiki, translatewiki.net, GPL 2.0+',
    'Unilex, CLDR, © Unicode, Inc., Unicode License',
    'Wiktionary (Vuizur), Wikipedia (Peter Olson), CC BY-SA',
  ],
  software: [
    'SVOX Pico (SVOX AG), Apache 2.0',
    'Noto Sans (The Noto Project Authors), SIL OFL 1.1',
    'Ionicons (Ionic), MIT',
    'pdf.js (Mozilla), Apache 2.0',
  ],
};
