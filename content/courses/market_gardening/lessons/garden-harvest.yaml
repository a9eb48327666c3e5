id: garden-harvest
title: Récolter et bien vendre
review:
  status: unreviewed
  toConfirm:
    - Cutting gboma and adémè 10 to 15 cm above the soil.
    - Curing onions for 1 to 2 weeks.
    - Staggering sowings by 2 to 3 weeks.
    - The example prices, which come from press reports of early 2023.
references:
  - "Togo Ministry of Agriculture / ICAT, Techniques culturales de la tomate. https://agriculture.gouv.tg/techniques-culturales-de-la-tomate-2"
  - "Ghana News Agency (2006), onion harvest advice at Binduri. https://mobile.ghanaweb.com/GhanaHomePage/regional/artikel.php?ID=102038&nav=previous"
  - "CNRADA, Fiche technique du gombo. https://cnrada.org/fiche-technique/fiche-technique-du-gombo/"
  - "Niger Ministry of Agriculture, Pour un oignon de qualité: guide de bonnes pratiques. https://www.yumpu.com/fr/document/view/23506639/guide-bonne-pratique-production-doignon-qualitac-vf-4-24110121/10"
  - "Savoir News (2022), tomato supply in Lomé. https://savoirnews.net/blog/2022/01/24/togo-apres-les-moments-de-penurie-la-tomate-fraiche-de-plus-en-plus-abordable-sur-le-marche-a-lome"
  - "Nzaranews (January 2023), Coup de froid sur la valeur de la tomate fraîche dans les Savanes. https://nzaranews.com/togo-coup-de-froid-sur-la-valeur-de-la-tomate-fraiche-dans-les-savanes"
  - "Nzaranews (April 2023), Tomates: après l'abondance au Nord, grosse inquiétude au Sud. https://nzaranews.com/togo-tomates-apres-labondance-au-nord-grosse-inquietude-au-sud"
pictures:
  crate-and-basket: Un panier profond vu en coupe au soleil, aux tomates écrasées au fond, porte une croix, et une caisse basse de tomates intactes à l'ombre porte une coche.
  tomato-colours: Quatre tomates vont du vert au rouge, avec un camion sur une longue route sous celle qui commence à rougir, et un étal de village sous la rouge.
  okra-and-leaves: À gauche un pouce casse la pointe d'un jeune gombo, à droite un couteau coupe un gboma à 15 cm du sol, au-dessus de jeunes pousses.
  onion-harvest: Sur une planche, deux oignons sur trois ont les feuilles couchées, et une flèche mène à des oignons secs sur une étagère aérée sous un toit de paille.
  two-grades: Sous un arbre, une maraîchère trie les grosses tomates et les petites dans deux caisses basses, près d'une balance, les fruits abîmés mis à part.
  glut: Un marché avec un seul grand panier de tomates affiche 65 000 F, et le même marché encombré de paniers affiche 7 000 F.
  one-in-four: Quatre tomates sont alignées devant un panier marqué 6 000 F, trois intactes et une écrasée, marquée d'une croix et de 1 500 F.
cards:
  - id: crushed
    kind: problem
    picture: crate-and-basket
    sentences:
      s1: Vos tomates sont belles au jardin.
      s2: Mais au marché, celles du fond du panier sont écrasées.
      s3: Le soleil a ramolli les autres.
  - id: cost
    kind: why
    picture: one-in-four
    sentences:
      s4: Par exemple, un panier de tomates se vend 6 000 francs.
      s5: Imaginez qu'une tomate sur quatre arrive gâtée.
      s6: Vous perdez alors 1 500 francs sur chaque panier.
  - id: pick
    kind: step
    picture: tomato-colours
    sentences:
      s7: { text: "Après un traitement, attendez le nombre de jours écrit sur l'étiquette avant de cueillir.", safety: true }
      s8: Récoltez tôt le matin, quand il fait frais.
      s9: Pour un marché lointain, cueillez la tomate qui commence à rougir.
      s10: Pour un marché proche, cueillez la tomate rouge.
  - id: others
    kind: step
    picture: okra-and-leaves
    sentences:
      s11: Cueillez le gombo jeune, quand sa pointe casse encore.
      s12: Cueillez le piment avec sa queue.
      s36: Pour le sécher, étalez-le sur une natte surélevée, jamais par terre.
      s13: Coupez le gboma et l'adémè à 15 cm du sol, presque une main ouverte.
      s14: Ainsi, ils repoussent.
      s15: { text: Rincez les feuilles seulement avec une eau bonne à boire., safety: true }
  - id: onions
    kind: step
    picture: onion-harvest
    sentences:
      s16: Arrachez les oignons quand au moins un sur deux a les feuilles couchées.
      s17: Laissez-les sécher 1 à 2 semaines.
      s18: Coupez les feuilles à 5 cm de l'oignon, soit trois doigts.
      s19: Gardez les oignons sans blessure sur une étagère bien aérée.
      s37: Vendez vite les oignons blessés ou à gros cou, car ils pourrissent.
  - id: sort
    kind: step
    picture: two-grades
    sentences:
      s20: Mettez tout de suite la récolte à l'ombre.
      s21: Retirez les fruits abîmés.
      s22: Séparez les plus beaux, pour les vendre plus cher.
      s23: Transportez les tomates dans des caisses basses.
  - id: glut
    kind: mistake
    picture: glut
    sentences:
      s24: L'erreur courante, c'est de tout semer en même temps que les voisins.
      s25: Tout le monde récolte ensemble, et le prix tombe.
      s26: Par exemple, une année, le grand panier est tombé de 65 000 à 7 000 francs.
      s27: Cultivez plusieurs légumes, et semez une nouvelle planche toutes les 2 à 3 semaines.
      s28: Cherchez votre acheteur avant de planter.
  - id: recap
    kind: recap
    picture: crate-and-basket
    sentences:
      s29: Retenez trois choses.
      s30: Récoltez quand il fait frais.
      s31: Gardez la récolte à l'ombre, dans des caisses basses.
      s32: Semez en plusieurs fois, pour vendre plus longtemps.
  - id: task
    kind: task
    picture: two-grades
    sentences:
      s33: À la prochaine récolte, pesez les légumes d'une planche.
      s34: Vendez les plus beaux à part.
      s35: Notez vos ventes et vos dépenses dans l'application.
quiz:
  - id: q1
    kind: situation
    card: pick
    prompt: Vos tomates partent pour un marché lointain. Lesquelles cueillez-vous ?
    options:
      a: Celles qui commencent à rougir.
      b: Celles qui sont bien rouges.
      c: Celles qui sont petites et toutes vertes.
    answer: a
    explanation: Elles sont encore fermes, et elles finissent de mûrir en route.
  - id: q2
    kind: situation
    card: pick
    safety: true
    prompt: Un acheteur arrive. Après votre traitement, il reste des jours d'attente. Que faites-vous ?
    options:
      a: Je cueille et je lave bien.
      b: Je lui demande de revenir après l'attente.
      c: Je cueille seulement les fruits mûrs.
    answer: b
    explanation: Cueillis trop tôt, les légumes portent encore du poison.
  - id: q3
    kind: situation
    card: sort
    prompt: Vous emportez vos tomates au marché. Dans quoi les mettez-vous ?
    options:
      a: Dans un grand panier profond.
      b: Dans des sacs bien attachés.
      c: Dans des caisses basses.
    answer: c
    explanation: Dans une caisse basse, les tomates du fond restent entières.
  - id: q4
    kind: recall
    card: others
    prompt: Quand le gombo est-il bon à cueillir ?
    options:
      a: Quand sa pointe casse encore.
      b: Quand il est gros et dur.
      c: Quand sa pointe plie sans casser.
    answer: a
    explanation: Une pointe qui casse montre un gombo tendre, facile à vendre.
  - id: q5
    kind: recall
    card: onions
    prompt: Quel signe montre que les oignons sont prêts ?
    options:
      a: Les feuilles sont bien droites.
      b: Un sur deux a les feuilles couchées.
      c: Les premières fleurs sortent.
    answer: b
    explanation: Les feuilles se couchent quand l'oignon est mûr.
  - id: q6
    kind: situation
    card: glut
    prompt: Tous vos voisins sèment la tomate cette semaine. Que faites-vous ?
    options:
      a: Je sème tout avec eux.
      b: Je sème deux fois plus de tomates qu'eux.
      c: Je sème en plusieurs fois.
    answer: c
    explanation: Quand tout le monde récolte ensemble, le prix tombe.
  - id: q7
    kind: situation
    card: onions
    prompt: Vos oignons sont secs. Vous voulez les vendre plus tard. Où les gardez-vous ?
    options:
      a: Sur une étagère aérée.
      b: En tas par terre, sous une bâche.
      c: Dans un sac en plastique fermé.
    answer: a
    explanation: L'air garde les oignons secs. Enfermés, ils pourrissent.
