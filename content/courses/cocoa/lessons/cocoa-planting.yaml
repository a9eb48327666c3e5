id: cocoa-planting
title: Piqueter et planter
review:
  status: unreviewed
  toConfirm:
    - The official spacing; the lesson teaches 3 m by 2.5 m.
    - Holes 40 cm wide, long and deep.
    - A basin 5 cm deep round the plant, from a Cameroonian guide.
    - The loss of nearly one bag in ten for one gap in ten is an illustration, not a measured figure.
references:
  - "Cocoa trees agroforests replanting in Togo: what appropriate agroecosystems? (International Journal of Development Research). https://journalijdr.com./node/1225"
  - Ministère de l'Agriculture, de l'Élevage et du Développement rural, Association simultanée de bananiers plantains et de cacaoyers (unofficial mirror; country not stated). https://4711.kinbnakehk.tech/contenupartie/affichage1/id/109
  - CAYAT cooperative (Côte d'Ivoire), Cocoa technical sheet. https://cayat-ci.com/en/fiche-technique-cacao-en.php
  - "Régénération des vieilles cacaoyères par recépage-greffage et redensification, guide technique, Cameroun: mise en place des plants (copy). https://123dok.net/article/mise-plants-r%C3%A9g%C3%A9n%C3%A9ration-vieilles-cacaoy%C3%A8res-rec%C3%A9page-greffage-redens.yng9m6mj"
  - "FAO/INADES, Better Farming Series 22, Cocoa: preparing to plant. https://www.nzdl.org/cgi-bin/library?e=d-00000-00---off-0cdl--00-0----0-10-0---0---0direct-10---4-------0-0l--11-en-50---20-about---00-0-1-00-0-0-11----0-1-&a=d&cl=CL1.28&d=HASH5f1a597768be4a2c53ad10.5.3"
pictures:
  crowded: Un champ vu de dessus, où des cacaoyers en désordre sont entassés d'un côté et laissent de grands vides de l'autre.
  grid: Trois lignes de cinq piquets vues de dessus, marquées 3 m entre les lignes et 2,5 m sur la ligne, avec des bananiers entre les lignes.
  plantains: Une planteuse marche entre deux lignes régulières de jeunes cacaoyers abrités par de grands bananiers plantains.
  hole: Un trou carré en coupe, marqué 40 cm en largeur et en profondeur, entre un tas de terre noire et un tas de terre rouge.
  steps: Quatre gestes numérotés montrent des mains qui fendent le sachet, le retirent, posent la motte dans le trou et tassent la terre.
  bag-left: Deux plants en terre vus en coupe, l'un aux racines enroulées dans son sachet avec une croix, l'autre sans sachet aux racines libres avec une coche.
  collar-level: Un plant en terre vu en coupe, le haut de sa motte au niveau du sol.
  collar-deep: Un plant en terre vu en coupe, sa motte très basse et sa tige enterrée jusqu'aux feuilles.
  collar-high: Un plant en terre vu en coupe, la moitié de sa motte au-dessus du sol.
  full-rows: Dix cacaoyers en deux lignes complètes donnent dix sacs, au-dessus des mêmes lignes avec une place vide, qui donnent neuf sacs.
cards:
  - id: crowded
    kind: problem
    picture: crowded
    sentences:
      s1: Plantés au hasard, les cacaoyers se gênent ici et laissent des vides là.
      s2: Trop serrés, ils filent en hauteur et leurs cabosses pourrissent.
      s3: Dans les vides, c'est l'herbe qui gagne.
  - id: rows
    kind: why
    picture: full-rows
    sentences:
      s4: En lignes, un hectare porte environ 1 320 cacaoyers.
      s5: Un quart d'hectare en porte 330.
      s6: Une place vide sur dix, c'est près d'un sac perdu sur dix.
  - id: peg
    kind: step
    picture: grid
    sentences:
      s7: Piqueter, c'est marquer chaque place avec un piquet.
      s8: "Coupez deux perches : une de trois mètres, une de deux mètres et demi."
      s9: Tendez une corde en travers de la pente.
      s10: "Entre deux lignes, mesurez avec la grande perche : cela fait trois grands pas."
      s11: "Sur la ligne, mesurez avec la petite : cela fait deux grands pas et demi."
  - id: shade
    kind: step
    picture: plantains
    sentences:
      s12: Sur un terrain nu, installez l'ombre d'abord.
      s13: Plantez des bananiers plantains entre les lignes, 6 à 12 mois avant le cacao.
      s14: Comptez un bananier par cacaoyer.
  - id: hole
    kind: step
    picture: hole
    sentences:
      s15: Un ou deux mois avant de planter, creusez un trou à chaque piquet.
      s34: Faites-le large et profond de 40 cm, comme du coude au bout des doigts.
      s16: Gardez à part la terre noire du dessus, et ajoutez-y du compost mûr.
      s17: Attendez mai ou juin pour planter, quand les pluies sont bien installées.
      s18: La veille, arrosez bien les sachets.
  - id: plant
    kind: step
    picture: steps
    sentences:
      s19: Plantez tôt le matin, en portant chaque plant par son sachet.
      s20: Fendez le plastique et retirez-le sans casser la motte, la terre autour des racines.
      s21: Posez le plant bien droit dans le trou.
      s22: Le collet, là où la tige devient racine, reste au niveau du sol.
      s23: Mettez la terre noire autour des racines, puis tassez avec les mains.
      s35: Autour du plant, formez une cuvette de 5 cm, trois doigts, pour garder la pluie.
      s36: Sur une terre lourde et mouillée, ne faites pas de cuvette.
  - id: plastic
    kind: mistake
    picture: bag-left
    sentences:
      s24: Pour aller vite, certains enterrent le plant avec son sachet.
      s25: Les racines restent prisonnières, et le plant meurt de soif.
      s26: Retirez toujours le plastique, et emportez-le hors du champ.
  - id: recap
    kind: recap
    picture: steps
    sentences:
      s27: Retenez trois choses.
      s28: Plantez en lignes, à l'ombre des bananiers.
      s29: Attendez que les pluies soient bien installées.
      s30: Retirez le sachet et gardez le collet au niveau du sol.
  - id: task
    kind: task
    picture: grid
    sentences:
      s31: Cette semaine, coupez vos deux perches.
      s32: Piquetez trois lignes de cinq places.
      s33: Depuis le bout de chaque ligne, vérifiez que les piquets sont alignés.
quiz:
  - id: q1
    kind: situation
    card: hole
    prompt: Une première averse tombe en mars. Que faites-vous de vos plants ?
    options:
      a: Je plante tout.
      b: J'en plante la moitié.
      c: J'attends les pluies régulières.
    answer: c
    explanation: Après une seule averse, la terre sèche et les plants meurent. Attendez mai ou juin.
  - id: q2
    kind: recall
    card: peg
    prompt: Quel écart laisse-t-on entre deux lignes ?
    options:
      a: Trois grands pas.
      b: Un seul grand pas.
      c: Six grands pas.
    answer: a
    explanation: Avec 3 m entre les lignes, chaque arbre a sa place.
  - id: q3
    kind: situation
    card: peg
    prompt: Votre terrain est en pente. Comment tracez-vous les lignes ?
    options:
      a: En travers de la pente.
      b: Dans le sens de la pente.
      c: Au hasard, à l'œil.
    answer: a
    explanation: En travers de la pente, les lignes freinent l'eau et retiennent la terre.
  - id: q4
    kind: situation
    card: plant
    prompt: Vous vérifiez trois plants. Lequel est à la bonne profondeur ?
    options:
      a: { text: Ce plant., picture: collar-deep }
      b: { text: Ce plant., picture: collar-level }
      c: { text: Ce plant., picture: collar-high }
    answer: b
    explanation: Le collet, où la tige devient racine, reste au niveau du sol.
  - id: q5
    kind: situation
    card: shade
    prompt: Votre terrain est nu, en plein soleil. Que plantez-vous d'abord ?
    options:
      a: Les cacaoyers.
      b: Des bananiers plantains.
      c: Du manioc serré.
    answer: b
    explanation: Plantés 6 à 12 mois avant, les bananiers abriteront le cacao.
  - id: q6
    kind: situation
    card: plastic
    prompt: Vous mettez un plant en terre. Que faites-vous du sachet ?
    options:
      a: Je le laisse en place.
      b: Je perce seulement le fond.
      c: Je le retire.
    answer: c
    explanation: Le plastique emprisonne les racines. Emportez-le hors du champ.
  - id: q7
    kind: situation
    card: plant
    prompt: Vous rebouchez le trou. Que mettez-vous autour des racines ?
    options:
      a: La terre du fond.
      b: La terre noire.
      c: Du fumier tout frais.
    answer: b
    explanation: La terre noire du dessus nourrit le mieux le jeune plant.
  - id: q8
    kind: situation
    card: plant
    prompt: Vous portez un plant au champ. Comment le tenez-vous ?
    options:
      a: Par le sachet.
      b: Par la tige.
      c: Par les feuilles.
    answer: a
    explanation: Ainsi, la motte reste entière autour des racines.
  - id: q9
    kind: situation
    card: hole
    prompt: Vous plantez demain. Que faites-vous aujourd'hui ?
    options:
      a: Je laisse sécher les sachets.
      b: Je mets les racines à nu.
      c: J'arrose les sachets.
    answer: c
    explanation: Bien arrosé la veille, le plant reprend mieux.
  - id: q10
    kind: situation
    card: crowded
    prompt: Un voisin plante ses cacaoyers très serrés. Qu'obtiendra-t-il ?
    options:
      a: Beaucoup de cabosses pourries.
      b: Une plus grosse récolte.
      c: Des arbres plus solides.
    answer: a
    explanation: Trop serrés, les arbres filent en hauteur et leurs cabosses pourrissent.
