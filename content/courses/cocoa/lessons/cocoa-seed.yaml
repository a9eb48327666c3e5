id: cocoa-seed
title: Choisir les semences
review:
  status: unreviewed
  toConfirm:
    - Where, when and at what price UTCC supplies hybrid pods.
    - How far the hybrids on offer tolerate swollen shoot.
    - Ordering pods in August.
references:
  - CNRA, Bien cultiver le cacaoyer en Côte d'Ivoire (copy). https://vdoc.tips/fiche-technique-cacao-pdf.html
  - "Togo First, PASA: quel impact sur la filière café-cacao ? https://togofirst.com/fr/agro/1706-5740-pasa-quel-impact-sur-la-filiere-cafe-cacao"
  - Asare, Afari-Sefa and Muilerman (IITA), Access to improved hybrid seeds in Ghana. https://research.wur.nl/en/publications/access-to-improved-hybrid-seeds-in-ghana-implications-for-establi
  - "FAO/INADES, Better Farming Series 22, Cocoa (1977): choosing seeds and growing seedlings. https://www.fao.org/4/AD220E/AD220E02.htm"
  - "Mise en place et entretien des productions végétales: cas du cacao (field report). http://memoireonline.com/08/09/2642/m_Mise-en-place-et-entretien-des-productions-vegetales-etou-animales--cas-du-cacao-4.html"
  - "Ouestaf, Togo: la filière cacao toujours sous la menace du swollen shoot (quotes the CRA-F director; undated, old). https://www.ouestaf.com/togo-la-filiere-cacao-toujours-sous-la-menace-du-swollen-shoot/"
pictures:
  uneven: Une rangée de cacaoyers inégaux presque sans cabosses, au-dessus d'une rangée de cacaoyers de même taille aux troncs chargés de cabosses.
  sacks: Un cacaoyer peu chargé près de deux sacs, à côté d'un cacaoyer très chargé près de trois sacs.
  advisor: Une conseillère remet à un planteur un panier de cabosses jaunes portant chacune une étiquette.
  count: Un champ carré entier avec une cabosse marquée 50, à côté du même champ dont un seul quart est coloré, avec une cabosse marquée 13.
  fresh: Une cabosse, deux soleils et une main qui sème en sachet se suivent avec une coche, au-dessus de fèves séchant sur une natte, marquées d'une croix.
  open-pod: Une cabosse ouverte en long montre ses grosses fèves blanches du milieu cochées, près d'une fève plate, d'une coupée et d'une germée, marquées d'une croix.
  beans-plump: Trois fèves fraîches, bombées et entières, dans une paume.
  beans-flat: Trois fèves fraîches, minces et plates, dans une paume.
  beans-sprouted: Trois fèves fraîches d'où sort une longue racine blanche, dans une paume.
  own-seed: Une flèche marquée d'une croix part de la cabosse d'un beau cacaoyer très chargé et mène à trois cacaoyers inégaux, presque sans cabosses.
cards:
  - id: uneven
    kind: problem
    picture: uneven
    sentences:
      s1: Dans certains champs, un arbre donne beaucoup et son voisin presque rien.
      s2: Pourtant, les deux demandent le même travail.
      s3: Souvent, tout vient de la semence, prise n'importe où.
  - id: gain
    kind: why
    picture: sacks
    sentences:
      s4: Un hybride est un cacaoyer né de deux parents bien choisis par les chercheurs.
      s5: Là où vous récoltez deux sacs, des hybrides bien entretenus peuvent en donner trois.
      s6: Certains supportent mieux le swollen shoot, la maladie qui gonfle les rameaux.
      s7: Mais ils peuvent quand même l'attraper.
  - id: order
    kind: step
    picture: advisor
    sentences:
      s8: La cabosse, c'est le fruit du cacaoyer, et les fèves sont ses graines.
      s9: Commandez vos cabosses hybrides auprès du conseiller agricole.
      s10: Faites-le dès le mois d'août, pour semer en novembre ou décembre.
      s11: Ne prenez jamais de plants dans un champ malade.
  - id: count
    kind: step
    picture: count
    sentences:
      s12: Pour un hectare, demandez environ 50 cabosses et préparez 1 500 sachets.
      s13: Un quart d'hectare, c'est un carré de 50 grands pas de côté.
      s14: Pour ce petit champ, comptez 13 cabosses et 375 sachets.
  - id: fresh
    kind: step
    picture: fresh
    sentences:
      s15: Remplissez vos sachets de terre avant d'aller chercher les cabosses.
      s16: Semez dans les deux jours après la cueillette.
      s33: Ne gardez jamais une cabosse de semence plus d'une semaine.
      s17: Dès qu'une cabosse est ouverte, semez ses fèves.
      s18: "Ne les séchez pas : une fève séchée ne germe plus."
  - id: sort
    kind: step
    picture: open-pod
    sentences:
      s19: Ouvrez la cabosse avec un bâton, sans blesser les fèves.
      s20: "Prenez les fèves bien pleines : celles du milieu sont les meilleures."
      s21: Écartez les fèves plates, coupées ou déjà germées.
  - id: neighbour
    kind: mistake
    picture: own-seed
    sentences:
      s22: L'erreur courante, c'est de semer les belles cabosses du voisin, ou les vôtres.
      s23: Même cueillies sur un bel hybride, elles donnent des arbres inégaux.
      s24: Méfiez-vous aussi des plants vendus au bord de la route.
      s25: Vous ne savez pas d'où ils viennent.
  - id: recap
    kind: recap
    picture: open-pod
    sentences:
      s26: Retenez trois choses.
      s27: Commandez des cabosses hybrides auprès du conseiller.
      s28: Semez-les fraîches, dans les deux jours.
      s29: Gardez seulement les fèves pleines et entières.
  - id: task
    kind: task
    picture: count
    sentences:
      s30: Cette semaine, mesurez votre terrain en grands pas.
      s31: Calculez le nombre de cabosses qu'il vous faut.
      s32: Demandez ensuite au conseiller leur prix et leur date d'arrivée.
quiz:
  - id: q1
    kind: situation
    card: order
    prompt: Vous préparez une nouvelle cacaoyère. Où prenez-vous la semence ?
    options:
      a: Auprès du conseiller.
      b: Chez un voisin.
      c: Sur mon plus bel arbre.
    answer: a
    explanation: Le conseiller fournit des hybrides nés de parents bien choisis.
  - id: q2
    kind: situation
    card: sort
    prompt: Vous ouvrez vos cabosses. Quelles fèves semez-vous ?
    options:
      a: { text: Ces fèves., picture: beans-plump }
      b: { text: Ces fèves., picture: beans-flat }
      c: { text: Ces fèves., picture: beans-sprouted }
    answer: a
    explanation: Semez les fèves pleines. Écartez les plates et celles déjà germées.
  - id: q3
    kind: recall
    card: count
    prompt: Vous voulez planter un quart d'hectare. Combien de cabosses commandez-vous ?
    options:
      a: Environ 5.
      b: Environ 13.
      c: Environ 50.
    answer: b
    explanation: Avec 13 cabosses, vous semez environ 375 sachets.
  - id: q4
    kind: situation
    card: fresh
    prompt: Vos cabosses ont été cueillies ce matin. Quand semez-vous ?
    options:
      a: D'ici deux jours.
      b: Dans deux semaines.
      c: Au retour des pluies.
    answer: a
    explanation: Plus la fève est fraîche, mieux elle germe.
  - id: q5
    kind: situation
    card: fresh
    prompt: Vos cabosses arrivent la semaine prochaine. Que préparez-vous ?
    options:
      a: Une natte de séchage.
      b: Une place au grenier.
      c: Des sachets remplis de terre.
    answer: c
    explanation: Avec des sachets prêts, vous semez sans attendre.
  - id: q6
    kind: situation
    card: neighbour
    prompt: Un inconnu vend des plants au bord de la route. Que faites-vous ?
    options:
      a: J'achète les plus grands.
      b: Je les refuse.
      c: J'en prends quelques-uns.
    answer: b
    explanation: Un plant d'origine inconnue peut être malade ou produire peu.
  - id: q7
    kind: recall
    card: sort
    prompt: Où sont les meilleures fèves à semer ?
    options:
      a: Près de la queue.
      b: Dans la pointe.
      c: Au milieu de la cabosse.
    answer: c
    explanation: Les fèves du milieu sont les mieux remplies.
  - id: q8
    kind: situation
    card: neighbour
    prompt: Votre voisin sème les fèves de son bel hybride. Qu'obtiendra-t-il ?
    options:
      a: Des arbres tous aussi beaux.
      b: Des arbres inégaux.
      c: Des arbres encore meilleurs.
    answer: b
    explanation: Les fèves d'un hybride donnent des arbres qui ne lui ressemblent pas.
  - id: q9
    kind: recall
    card: gain
    prompt: Que peut-on attendre des hybrides ?
    options:
      a: Des arbres toujours sains.
      b: Un champ qui pousse tout seul.
      c: Plus de cacao, avec de l'entretien.
    answer: c
    explanation: Les hybrides produisent plus, mais demandent des soins.
  - id: q10
    kind: situation
    card: fresh
    prompt: Vous venez d'ouvrir une cabosse de semence. Que faites-vous des bonnes fèves ?
    options:
      a: Je les fais sécher.
      b: Je les sème aussitôt.
      c: Je les garde une semaine.
    answer: b
    explanation: Une fève qui sèche ne germe plus.
