id: cocoa-safety
title: Se protéger et protéger les enfants
review:
  status: unreviewed
  toConfirm:
    - A health worker has to check the first aid.
    - Staying 10 m from water and houses, and 48 hours out of the field when the label gives no time.
    - Where empty containers can be returned.
    - The order on dangerous work, and what family help is lawful.
    - The minimum ages of 15 for employment and 18 for dangerous work.
references:
  - RéNAAT, Connaissance des textes de loi sur la gestion des pesticides au Togo. https://renaatogo.org/connaissance-des-textes-de-loi-par-les-organisations-de-la-societe-civile-pour-une-meilleure-implication-dans-la-gestion-et-lutilisation-des-pesticides-en-agriculture-au-togo
  - FAO, guidance on personal safety and protective clothing when handling pesticides. https://fao.org/3/v8966e/V8966e08.htm
  - RIGK, Triple rinsing (after the FAO/WHO container guidelines). http://rigk.ro/en/triple-rinsing.html?page=38&language=2
  - "Hesperian, A Community Guide to Environmental Health: treatment for pesticide poisoning (copy). https://iiab.me/modules/en-hesperian_health/en_cgeh_2012_full/page272.html"
  - US EPA, First aid in case of pesticide exposure (2017 archive; its advice on ipecac is outdated). https://19january2017snapshot.epa.gov/pesticide-incidents/first-aid-case-pesticide-exposure_.html
  - ILO Committee of Experts, Convention 138, Togo (2023). http://ilo.ch/dyn/normlex/fr/f?p=1000%3A13101%3A0%3A%3ANO%3A13101%3AP13101_COMMENT_ID%3A4363953
  - Africarrières, Travail des jeunes au Togo (based on the 2006 labour code). https://africarrieres.com/togo/fr/guide/droit-du-travail/travail-des-jeunes
  - "Actubilan, Togo: définition des travaux dangereux interdits aux enfants (arrêté 1556). https://actubilan.tg/togo-renforcement-de-la-lutte-contre-le-travail-des-enfants-avec-la-definition-des-travaux-dangereux-interdits"
  - "Pesticide Use in Cocoa (online manual), section 6.5: personal protective equipment. https://pm.cocoaquality.eu/application-methods-for-cocoa/personal-protective-equipment-ppe/personal-protective-equipment-ppe"
pictures:
  exposure: Un homme en manches courtes près d'un pulvérisateur, avec des flèches qui mènent du brouillard de produit à sa peau, ses yeux, son nez et sa bouche, et une croix.
  label: Un bidon scellé à étiquette sans marque porte une coche, à côté d'une bouteille de boisson remplie de produit, sans étiquette, marquée d'une croix.
  gear: Un adulte avec chapeau, lunettes, masque, gants, manches longues et pantalon sur les bottes traite un cacaoyer, le brouillard s'éloignant de lui.
  rinse: Trois étapes montrent des mains gantées qui vident l'eau d'un bidon dans le pulvérisateur avec le chiffre 3, percent le bidon, puis ferment un coffre au cadenas.
  first-aid: Une femme verse de l'eau claire sur l'œil d'un homme penché, puis une flèche mène à un centre de santé, avec l'étiquette du produit.
  children: Deux enfants avec leur cartable marchent vers l'école, à l'écart d'un pulvérisateur, d'un coupe-coupe et d'un gros sac barrés d'une croix.
  dress-full: Un adulte avec chapeau, lunettes, masque, gants, manches longues et pantalon sur les bottes.
  dress-cloth: Un adulte avec chapeau, foulard sur la bouche, mains nues, manches longues et pantalon sur les bottes.
  dress-short: Un adulte avec chapeau, masque, gants, manches courtes, short et sandales.
  distance: Un adulte en tenue complète traite un cacaoyer, séparé d'un ruisseau, d'un puits et d'une maison par une flèche marquée 10 m.
  poisoned: Un homme en sueur se tient la tête près d'un pulvérisateur posé, et une flèche mène à un centre de santé, à côté de trois sacs de cacao.
cards:
  - id: poison
    kind: problem
    picture: exposure
    sentences:
      s1:
        text: Un produit de traitement est un poison.
        safety: true
      s2:
        text: Il entre par la peau, les yeux, le nez et la bouche.
        safety: true
      s3:
        text: Une femme enceinte ou qui allaite ne touche ni produit ni tenue de traitement.
        safety: true
  - id: cost
    kind: why
    picture: poisoned
    sentences:
      s4: Un accident peut coûter plusieurs sacs, ou la vie.
      s5:
        text: Mal de tête, vertiges, sueurs, vomissements, tremblements ou souffle court sont des signes d'empoisonnement.
        safety: true
      s6:
        text: Arrêtez, et faites-vous conduire aussitôt au centre de santé, avec l'étiquette.
        safety: true
  - id: buy
    kind: step
    picture: label
    sentences:
      s7:
        text: Chez un vendeur agréé, achetez un produit fermé, étiqueté, autorisé au Togo pour le cacao.
        safety: true
      s8:
        text: Faites-vous lire la dose, et respectez-la.
        safety: true
      s9:
        text: Ne mélangez jamais deux produits, et ne remuez jamais à la main.
        safety: true
      s10:
        text: L'étiquette dit quand revenir au champ.
        safety: true
      s11:
        text: Si elle ne dit rien, personne n'entre pendant au moins deux jours.
        safety: true
      s37:
        text: Avant de récolter, respectez l'autre délai de l'étiquette, souvent bien plus long.
        safety: true
  - id: gear
    kind: step
    picture: gear
    sentences:
      s12:
        text: Seul un adulte formé traite, avec chapeau, lunettes, masque et gants pour produits chimiques.
        safety: true
      s13:
        text: Portez des manches longues, et le pantalon par-dessus les bottes.
        safety: true
  - id: spray
    kind: step
    picture: distance
    sentences:
      s38:
        text: Cherchez d'abord les fuites du pulvérisateur, avec de l'eau.
        safety: true
      s14:
        text: Évitez le vent, la chaleur et la pluie.
        safety: true
      s15:
        text: Restez à au moins 10 m, dix grands pas, de l'eau et des maisons.
        safety: true
      s16:
        text: Traitez sans manger, boire ni fumer.
        safety: true
      s39:
        text: Ne soufflez jamais dans la buse, le bec du pulvérisateur.
        safety: true
  - id: after
    kind: step
    picture: rinse
    sentences:
      s17:
        text: Rincez trois fois le bidon vide, en versant l'eau dans le pulvérisateur.
        safety: true
      s18:
        text: "Percez-le : ne le réutilisez jamais, ne le brûlez jamais."
        safety: true
      s19:
        text: Gardez bidons et produits sous clé, loin des chambres, des repas et du cacao.
        safety: true
      s20:
        text: Lavez-vous au savon, et lavez la tenue à part.
        safety: true
  - id: aid
    kind: step
    picture: first-aid
    sentences:
      s21:
        text: Si le produit touche la peau, déshabillez-vous et lavez au savon.
        safety: true
      s22:
        text: Rincez un œil touché à l'eau propre, pendant quinze minutes.
        safety: true
      s23:
        text: Si quelqu'un avale du produit, ne le faites pas vomir.
        safety: true
      s40:
        text: Ne donnez ni lait, ni huile, ni alcool.
        safety: true
      s24:
        text: Couchez sur le côté une personne évanouie.
        safety: true
      s25:
        text: Allez toujours vite au centre de santé.
        safety: true
  - id: children
    kind: mistake
    picture: children
    sentences:
      s26:
        text: L'erreur grave, c'est de faire aider un enfant, même pour porter l'eau du traitement.
        safety: true
      s27:
        text: Avant 18 ans, on reste loin des traitements et des outils tranchants.
        safety: true
      s28:
        text: Un enfant ne grimpe pas, ne brûle rien et ne porte pas de charge lourde.
        safety: true
      s29:
        text: "Avant 15 ans, la loi interdit de l'employer : sa place est à l'école."
        safety: true
  - id: recap
    kind: recap
    picture: gear
    sentences:
      s30: Retenez trois choses.
      s31:
        text: Couvrez-vous entièrement pour traiter.
        safety: true
      s32:
        text: Au moindre malaise, allez au centre de santé.
        safety: true
      s33:
        text: Éloignez les enfants des travaux dangereux.
        safety: true
  - id: task
    kind: task
    picture: rinse
    sentences:
      s34:
        text: Aujourd'hui, éloignez les enfants et mettez des gants.
        safety: true
      s35:
        text: Enfermez vos produits à clé.
        safety: true
      s36: Décidez en famille des travaux réservés aux adultes.
quiz:
  - id: q1
    kind: situation
    card: gear
    safety: true
    prompt: Vous allez traiter. Quelle tenue mettez-vous ?
    options:
      a: { text: Cette tenue., picture: dress-cloth }
      b: { text: Cette tenue., picture: dress-short }
      c: { text: Cette tenue., picture: dress-full }
    answer: c
    explanation: Couvrez la peau, les yeux, le nez et la bouche. Un foulard ne suffit pas.
  - id: q2
    kind: situation
    card: buy
    safety: true
    prompt: Le conseiller recommande un traitement. Quel produit achetez-vous ?
    options:
      a: Une bouteille remplie au marché.
      b: Un reste de produit du coton.
      c: Un bidon fermé, autorisé pour le cacao.
    answer: c
    explanation: Son étiquette donne la dose et les délais à respecter.
  - id: q3
    kind: situation
    card: cost
    safety: true
    prompt: En traitant, vous avez des vertiges. Que faites-vous ?
    options:
      a: Je me fais conduire au centre de santé.
      b: Je finis vite le travail.
      c: Je me repose un peu, puis je recommence.
    answer: a
    explanation: Les vertiges peuvent annoncer un empoisonnement. Partez aussitôt, avec l'étiquette.
  - id: q4
    kind: situation
    card: aid
    safety: true
    prompt: Du produit gicle dans votre œil. Que faites-vous d'abord ?
    options:
      a: Je frotte avec ma chemise.
      b: J'attends que ça passe.
      c: Je rince quinze minutes.
    answer: c
    explanation: L'eau propre chasse le poison de l'œil. Allez ensuite au centre de santé.
  - id: q5
    kind: situation
    card: aid
    safety: true
    prompt: Quelqu'un a avalé du produit. Que faites-vous ?
    options:
      a: Je l'emmène au centre de santé.
      b: Je le fais vomir.
      c: Je lui fais boire de l'huile rouge.
    answer: a
    explanation: Partez vite. Faire vomir ou donner de l'huile peut aggraver son état.
  - id: q6
    kind: situation
    card: after
    safety: true
    prompt: Votre bidon vide est rincé trois fois. Qu'en faites-vous ?
    options:
      a: J'y garde de l'eau.
      b: Je le brûle au champ.
      c: Je le perce et je l'enferme.
    answer: c
    explanation: Même rincé, il garde du poison. Percé, il ne servira à personne.
  - id: q7
    kind: situation
    card: children
    safety: true
    prompt: Votre fils de quatorze ans veut aider au traitement. Que lui dites-vous ?
    options:
      a: Reste loin du champ.
      b: Porte seulement l'eau.
      c: Marche bien derrière moi.
    answer: a
    explanation: Le poison atteint aussi celui qui porte l'eau. Avant 18 ans, on reste loin des traitements.
  - id: q8
    kind: situation
    card: gear
    safety: true
    prompt: Vous êtes prêt à traiter, mais le vent se lève. Que faites-vous ?
    options:
      a: Je traite plus vite.
      b: Je reporte.
      c: Je traite seulement le bas.
    answer: b
    explanation: Le vent pousse le poison sur vous, sur l'eau et sur les maisons.
  - id: q9
    kind: situation
    card: buy
    safety: true
    prompt: Votre champ vient d'être traité. Quand pouvez-vous récolter ?
    options:
      a: Dès que l'odeur du produit est partie.
      b: Après le délai de l'étiquette.
      c: Après une bonne pluie.
    answer: b
    explanation: Le poison reste même sans odeur. Faites-vous lire le délai avant récolte.
  - id: q10
    kind: situation
    card: after
    safety: true
    prompt: Il vous reste un bidon entamé. Où le rangez-vous ?
    options:
      a: Sous mon lit, bien caché.
      b: Sous clé, à l'écart.
      c: Derrière les sacs de cacao.
    answer: b
    explanation: Sous clé et à l'écart, le poison n'atteint ni les enfants, ni les repas, ni le cacao.
