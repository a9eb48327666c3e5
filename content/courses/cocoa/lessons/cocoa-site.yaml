id: cocoa-site
title: Choisir le terrain
review:
  status: unreviewed
  toConfirm:
    - The zones named as wet enough for cocoa.
    - When a regrown fallow counts as forest.
references:
  - World Cocoa Foundation, The cocoa supply chain from farmer to consumer. https://www.worldcocoafoundation.org/about-wcf/the-cocoa-supply-chain-from-farmer-to-consumer/
  - CNRA, Bien cultiver le cacaoyer en Côte d'Ivoire (copy). https://vdoc.tips/fiche-technique-cacao-pdf.html
  - "Cocoa trees agroforests replanting in Togo: what appropriate agroecosystems? (International Journal of Development Research). https://journalijdr.com./node/1225"
  - Ministère de l'Agriculture, de l'Élevage et du Développement rural, Association simultanée de bananiers plantains et de cacaoyers (unofficial mirror; country not stated). https://4711.kinbnakehk.tech/contenupartie/affichage1/id/109
  - CBI, 8 tips on how to become EUDR-compliant in cocoa. https://cbi.eu/market-information/cocoa-cocoa-products/tips-become-eudr-compliant
  - Rainforest Alliance, Environment Annex, version 1.2. https://knowledge.rainforest-alliance.org/docs/en/environment-annex
pictures:
  roots: Deux cacaoyers vus avec le sol en coupe, l'un feuillu à racine droite en terre profonde, l'autre flétri à racine tordue sur une dalle de pierre.
  years: Trois étapes reliées par des flèches montrent un petit plant, un jeune cacaoyer en cabosses marqué 5 et un grand cacaoyer marqué 25 près de sacs pleins.
  fallow: Une jachère de buissons sous la pluie porte une coche, à côté d'une haute forêt avec une hache barrée d'une croix.
  pit: Un planteur se tient avec sa bêche dans un trou vu en coupe qui lui arrive à la taille, avec une flèche marquée 1 m.
  soils: Trois trous en coupe montrent une terre brune profonde avec une coche, puis des gravillons sur une dalle et une terre grise tachée de rouille, avec des croix.
  burning: Un champ couvert d'herbes coupées près d'un ruisseau bordé d'arbres porte une coche, à côté d'un champ en feu marqué d'une croix.
  pit-deep: Un trou vu en coupe, avec de la terre brune jusqu'au fond.
  pit-rock: Un trou vu en coupe, arrêté à mi-profondeur par une épaisse dalle de pierre rouge.
  pit-water: Un trou vu en coupe, à moitié rempli d'eau.
  rainy-months: Douze cases numérotées entourent un cacaoyer bien vert, neuf avec un nuage de pluie et trois qui se suivent avec un soleil.
cards:
  - id: hidden
    kind: problem
    picture: roots
    sentences:
      s1: Un terrain peut être beau dessus et mauvais dessous.
      s2: "Le cacaoyer a une grande racine qui descend tout droit : c'est le pivot."
      s3: Si le pivot rencontre la pierre, l'arbre meurt de soif en saison sèche.
  - id: years
    kind: why
    picture: years
    sentences:
      s4: Une cacaoyère, c'est votre champ de cacao pour 25 à 30 ans.
      s5: La première vraie récolte arrive vers la cinquième année.
      s6: Sur un mauvais terrain, vous risquez cinq ans de travail sans remplir un sac.
  - id: rain
    kind: step
    picture: rainy-months
    sentences:
      s7: "Le cacaoyer veut beaucoup de pluie : au moins 1 200 millimètres par an."
      s35: Si toute cette eau restait au sol, elle vous arriverait à la poitrine.
      s8: Il ne supporte pas plus de trois mois secs.
      s9: L'ouest des Plateaux lui convient, comme Kloto, Agou ou Wawa.
      s10: Ailleurs, voyez le conseiller agricole avant de dépenser.
  - id: fallow
    kind: step
    picture: fallow
    sentences:
      s11: Choisissez une ancienne cacaoyère ou une jachère, un champ laissé au repos.
      s12: Ne plantez jamais dans la forêt, même en gardant quelques arbres.
      s13: Les acheteurs pour l'Europe refusent le cacao d'une forêt nouvellement coupée.
      s14: Si votre jachère porte de grands arbres, montrez-la au conseiller avant de couper.
      s15: Faites écrire votre accord avec le propriétaire.
  - id: dig
    kind: step
    picture: pit
    sentences:
      s16: Avant de décider, creusez un trou d'un mètre, profond jusqu'à votre ceinture.
      s17: Faites 5 à 8 trous par hectare.
      s18: "Sur un quart d'hectare, faites trois trous : en haut, au milieu et en bas."
  - id: read
    kind: step
    picture: soils
    sentences:
      s19: Dans une bonne terre, votre outil s'enfonce encore au fond du trou.
      s20: Refusez une couche épaisse de gravier, ou la cuirasse, cette pierre rouge très dure.
      s21: Refusez aussi l'endroit où l'eau reste dans le trou.
      s22: Une terre grise tachée de rouille montre que l'eau y dort pendant les pluies.
  - id: fire
    kind: mistake
    picture: burning
    sentences:
      s23: Beaucoup de planteurs brûlent pour nettoyer plus vite.
      s24: Mais le feu détruit ce qui nourrit la terre.
      s25: Coupez les herbes et laissez-les pourrir sur place.
      s26: Gardez les arbres au bord des ruisseaux.
      s27: Ouvrez seulement la surface que vous pourrez désherber.
  - id: recap
    kind: recap
    picture: roots
    sentences:
      s28: Retenez trois choses.
      s29: Prenez une jachère et laissez la forêt debout.
      s30: Creusez jusqu'à la ceinture avant de décider.
      s31: Nettoyez le terrain sans feu.
  - id: task
    kind: task
    picture: pit
    sentences:
      s32: Cette semaine, creusez trois trous sur votre terrain.
      s33: "Regardez ce qui arrête votre outil : la pierre, l'eau, ou rien."
      s34: Rebouchez ensuite chaque trou.
quiz:
  - id: q1
    kind: situation
    card: read
    prompt: Vous avez creusé sur trois terrains. Où plantez-vous ?
    options:
      a: { text: Sur ce terrain., picture: pit-rock }
      b: { text: Sur ce terrain., picture: pit-water }
      c: { text: Sur ce terrain., picture: pit-deep }
    answer: c
    explanation: Le cacaoyer veut une terre profonde, sans pierre ni eau qui dort.
  - id: q2
    kind: situation
    card: fallow
    prompt: On vous propose trois terrains. Lequel choisissez-vous ?
    options:
      a: Une jachère.
      b: Une forêt à terre noire.
      c: Un bas-fond inondé.
    answer: a
    explanation: Avec une jachère, vous plantez sans détruire la forêt.
  - id: q3
    kind: situation
    card: dig
    prompt: La terre est belle en surface. Que faites-vous d'abord ?
    options:
      a: Je commande les plants.
      b: Je creuse plusieurs trous.
      c: Je coupe les arbres.
    answer: b
    explanation: Seuls les trous montrent ce que les racines trouveront dessous.
  - id: q4
    kind: recall
    card: dig
    prompt: Jusqu'où faut-il creuser pour juger le sol ?
    options:
      a: Jusqu'au genou.
      b: Jusqu'à la ceinture.
      c: Jusqu'à la cheville.
    answer: b
    explanation: La grande racine a besoin de plus d'un mètre de bonne terre.
  - id: q5
    kind: situation
    card: read
    prompt: Votre trou montre une terre grise tachée de rouille. Que comprenez-vous ?
    options:
      a: L'eau dort ici.
      b: La terre est riche.
      c: La terre manque d'eau.
    answer: a
    explanation: L'eau y reste pendant les pluies. Cherchez un autre endroit.
  - id: q6
    kind: situation
    card: fire
    prompt: Vous avez coupé les herbes du terrain. Qu'en faites-vous ?
    options:
      a: Je les laisse pourrir sur place.
      b: Je les brûle en tas.
      c: Je les jette au ruisseau.
    answer: a
    explanation: En pourrissant, les herbes nourrissent la terre.
  - id: q7
    kind: situation
    card: fallow
    prompt: Votre vieille jachère porte de grands arbres. Que faites-vous ?
    options:
      a: Je coupe tout.
      b: Je coupe la moitié des arbres.
      c: Je la montre au conseiller.
    answer: c
    explanation: Elle est peut-être redevenue une forêt. Faites vérifier avant de couper.
  - id: q8
    kind: recall
    card: rain
    prompt: Combien de mois secs le cacaoyer supporte-t-il au plus ?
    options:
      a: Trois mois.
      b: Cinq mois.
      c: Sept mois.
    answer: a
    explanation: Une saison sèche plus longue fait souffrir les arbres.
  - id: q9
    kind: situation
    card: fire
    prompt: Un ruisseau borde votre terrain. Que faites-vous des arbres de la rive ?
    options:
      a: Je les coupe tous.
      b: Je les garde.
      c: Je brûle leur pied.
    answer: b
    explanation: Ces arbres tiennent la terre et protègent l'eau.
  - id: q10
    kind: situation
    card: fire
    prompt: Vous avez beaucoup de terre et peu de bras. Quelle surface ouvrez-vous ?
    options:
      a: Tout le terrain.
      b: La même que celle de mon voisin.
      c: Celle que je peux désherber.
    answer: c
    explanation: Un champ trop grand finit étouffé par l'herbe.
