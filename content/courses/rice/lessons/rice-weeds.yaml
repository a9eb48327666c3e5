id: rice-weeds
title: Désherber à temps
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Weeding dates for short upland varieties.
    - The current herbicide bans, with the Direction de la Protection des Végétaux.
references:
  - Daramola et al. 2020, Challenges of weed management in rice for food security in Africa. https://ouci.dntb.gov.ua/en/works/l1mvookl
  - KALRO Rice Knowledge Bank, weed management. http://www.kalro.org/ricebank/index.php/step-by-step-preparation/growth/14-step-by-step-preparation/growth
  - A Handbook for Weed Control in Rice, rainfed lowland chapter (also gives pesticide advice that must not be copied). https://www.yumpu.com/en/document/view/7327026/a-handbbok-on-weed-control-in-ricepdf/86
  - New Vision (Uganda), Learn about rice sowing. https://www.newvision.co.ug/news/1522643/learn-about-rice-sowing
  - Rodenburg et al., The importance of parasitic weeds in rice in Africa. https://research.utwente.nl/en/publications/the-importance-of-parasitic-weeds-in-rice-in-africa
  - Le Nouveau Reporter, ministry notice on the atrazine and paraquat ban. https://lenouveaureporter.com/le-ministre-bataka-convie-les-citoyens-a-signaler-la-presence-de-latrazine-et-le-paraquat-sur-le-sol-togolais
  - Journal du Togo, ministerial order banning glyphosate. https://journaldutogo.com/?p=31123
pictures:
  choked: Des plants de riz minces et pâles, dépassés par de hautes herbes dont les racines, vues en coupe, entourent les leurs.
  lost-bags: Une rizière propre avec 10 sacs, à côté d'une rizière envahie d'herbes avec 5 sacs.
  two-weedings: Deux stades du riz, marqués 1 et 2, où une daba coupe de toutes petites herbes entre les lignes.
  weeder: Une cultivatrice en bottes pousse une sarcleuse à roue dentée entre deux lignes de riz, dans la boue.
  collars: Deux tiges agrandies au départ de la feuille, le riz avec sa languette et deux oreilles poilues, coché, et une herbe toute lisse, barrée.
  striga: Un striga aux petites fleurs mauves, accroché sous terre aux racines d'un plant de riz chétif.
  collar-ears: Une tige ronde, avec une languette et deux oreilles poilues au départ de la feuille.
  collar-smooth: Une tige ronde, toute lisse au départ de la feuille.
  collar-triangle: Une tige lisse, coupée pour montrer ses trois côtés.
  carry-out: Des herbes arrachées reprennent racine sur la boue, avec une croix, et une cultivatrice les emporte hors du casier dans une bassine, avec une coche.
  test-square: Dans une rizière propre aux grosses touffes, un carré coté 1 m entre quatre piquets garde ses herbes et un riz maigre.
cards:
  - id: problem
    kind: problem
    picture: choked
    sentences:
      s1: Les herbes lèvent avec le riz, et poussent plus vite que lui.
      s2: Elles prennent son eau, sa lumière et son engrais.
      s3: Quand elles le dépassent, le mal est déjà fait.
  - id: why
    kind: why
    picture: lost-bags
    sentences:
      s4: Sans désherbage, vous pouvez perdre 5 sacs sur 10, et parfois toute la récolte.
      s5: Le riz souffre surtout quand il est jeune.
      s6: C'est vrai en bas-fond, en irrigué, et encore plus sur le plateau.
  - id: timing
    kind: step
    picture: two-weedings
    sentences:
      s7: Désherbez une première fois 2 à 3 semaines après le repiquage ou le semis direct.
      s8: Recommencez 2 à 3 semaines plus tard.
      s36: Avec un riz de plateau à cycle court, désherbez au plus tôt.
      s9: Désherbez chaque fois avant de donner l'urée.
      s10: Réservez vos aides tôt, car tout le village désherbe en même temps.
  - id: tools
    kind: step
    picture: weeder
    sentences:
      s11: Dans la boue molle, poussez entre les lignes une sarcleuse, un outil à roue dentée.
      s12: Sur le plateau, passez à la daba.
      s13: Finissez à la main autour des touffes.
      s14: Dans un casier bien plat, trois doigts d'eau freinent ensuite les nouvelles herbes.
  - id: recognise
    kind: step
    picture: collars
    sentences:
      s15: Certaines herbes ressemblent beaucoup au riz.
      s16: Regardez l'endroit où la feuille quitte la tige.
      s17: Le riz y porte une petite langue et deux oreilles poilues.
      s18: Si cet endroit est lisse, ou si la tige a trois côtés, arrachez la plante.
  - id: parasites
    kind: step
    picture: striga
    sentences:
      s19: Sur le plateau, le striga, une herbe à petites fleurs, suce les racines du riz.
      s20: En bas-fond, une herbe à fleurs blanches fait de même.
      s21: Arrachez-les avant qu'elles fassent des graines.
      s34: La saison suivante, apportez du compost et changez de culture.
      s22: "Le riz sauvage repousse par ses tiges souterraines : déterrez-les."
  - id: mistake
    kind: mistake
    picture: carry-out
    sentences:
      s23: L'erreur, c'est de laisser les herbes arrachées sur la boue, où elles reprennent racine.
      s24: Sortez-les du casier, et nettoyez aussi les diguettes.
      s25:
        text: Les herbicides sont des poisons contre les herbes.
        safety: true
      s35:
        text: Plusieurs sont interdits au Togo, comme le glyphosate, le paraquat et l'atrazine.
        safety: true
      s26:
        text: Avant tout produit, voyez votre conseiller et écoutez la leçon sur les pesticides.
        safety: true
  - id: recap
    kind: recap
    picture: two-weedings
    sentences:
      s27: Retenez trois choses.
      s28: Désherbez tôt, quand les herbes sont petites.
      s29: Passez au moins deux fois, toujours avant l'urée.
      s30: Sortez les herbes du champ avant qu'elles fassent des graines.
  - id: task
    kind: task
    picture: test-square
    sentences:
      s31: Au prochain désherbage, laissez un carré d'un grand pas de côté sans le nettoyer.
      s32: Après 2 semaines, comparez ses tiges de riz avec celles d'à côté.
      s33: Puis nettoyez ce carré aussi.
quiz:
  - id: q1
    kind: situation
    card: timing
    prompt: Vous avez repiqué il y a 2 semaines, et de petites herbes sortent. Que faites-vous ?
    options:
      a: J'attends qu'elles grandissent.
      b: Je donne d'abord l'urée.
      c: Je désherbe.
    answer: c
    explanation: Petites, les herbes s'enlèvent vite et ont encore fait peu de mal.
  - id: q2
    kind: situation
    card: recognise
    prompt: Vous regardez trois tiges de près. Laquelle est du riz ?
    options:
      a:
        text: Cette tige.
        picture: collar-ears
      b:
        text: Cette tige.
        picture: collar-smooth
      c:
        text: Cette tige.
        picture: collar-triangle
    answer: a
    explanation: Seul le riz porte ici une petite langue et deux oreilles poilues. Ces herbes sont lisses.
  - id: q3
    kind: situation
    card: timing
    prompt: Vous finissez le premier désherbage. Quand faites-vous le deuxième ?
    options:
      a: Dans 2 à 3 semaines.
      b: À la floraison.
      c: Quand les herbes dépassent le riz.
    answer: a
    explanation: Le deuxième passage garde le champ propre pendant que le riz est jeune.
  - id: q4
    kind: situation
    card: mistake
    prompt: Vous avez arraché des herbes dans un casier boueux. Où les mettez-vous ?
    options:
      a: Je les pose sur la boue.
      b: Je les laisse au pied du riz.
      c: Je les emporte hors du casier.
    answer: c
    explanation: Posées sur la boue, les herbes reprennent racine.
  - id: q5
    kind: situation
    card: parasites
    prompt: Le striga commence à fleurir dans votre riz de plateau. Que faites-vous ?
    options:
      a: Je l'arrache aussitôt.
      b: J'attends qu'il sèche sur pied.
      c: Je l'enlèverai après la récolte.
    answer: a
    explanation: Arraché avant ses graines, le striga reviendra moins l'an prochain.
  - id: q6
    kind: situation
    card: mistake
    safety: true
    prompt: Au marché, on vous propose du glyphosate contre les herbes. Que faites-vous ?
    options:
      a: J'en essaie un peu.
      b: Je refuse d'en acheter.
      c: Je le prends pour les diguettes.
    answer: b
    explanation: Le glyphosate est interdit au Togo, comme le paraquat et l'atrazine.
  - id: q7
    kind: situation
    card: tools
    prompt: Après la sarcleuse, des herbes restent contre les touffes. Que faites-vous ?
    options:
      a: Je les laisse pousser.
      b: Je les arrache toutes à la main.
      c: Je donne plus d'urée au riz.
    answer: b
    explanation: La sarcleuse nettoie entre les lignes. La main finit autour du riz.
  - id: q8
    kind: recall
    card: why
    prompt: Quand les herbes font-elles le plus de mal ?
    options:
      a: Quand le riz est jeune.
      b: Quand les grains jaunissent.
      c: Pendant la semaine de la récolte.
    answer: a
    explanation: Le jeune riz se défend mal contre des herbes qui poussent vite.
  - id: q9
    kind: recall
    card: tools
    prompt: Qu'est-ce qui freine les nouvelles herbes dans un casier ?
    options:
      a: Un sol à sec.
      b: Trois doigts d'eau.
      c: Un apport d'urée en plus.
    answer: b
    explanation: Sous une eau mince et régulière, beaucoup d'herbes lèvent mal.
  - id: q10
    kind: recall
    card: parasites
    prompt: Comment vous débarrassez-vous du riz sauvage ?
    options:
      a: Je coupe ses feuilles.
      b: Je le couche dans la boue.
      c: Je déterre ses tiges souterraines.
    answer: c
    explanation: Le riz sauvage repousse à partir des tiges restées sous terre.
