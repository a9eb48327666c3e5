id: rice-drying
title: Sécher et stocker le paddy
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Inspecting the store every 2 weeks.
    - Whether 1 m between sacks and walls is practical in a household store.
    - The warning that fumigation tablets give off a deadly gas, with a health worker.
references:
  - IRRI Rice Knowledge Bank, Drying. http://knowledgebank.irri.org/step-by-step-production/postharvest/drying?tmpl=component-category
  - Sun drying rice grains (training video summary). https://kenaff.fo-library.org/videos/sun-drying-rice-grains
  - Rice fact sheet, Paddy drying systems. https://scribd.com/document/682912812/Paddy-Drying-Systems
  - KALRO Crops Knowledge Bank, Paddy drying. https://www.kalro.org/cropsknowledgebank/index.php/step-by-step-preparation/post-harvest/drying
  - IRRI Rice Knowledge Bank, Bag storage. http://knowledgebank.irri.org/step-by-step-production/postharvest/storage/grain-storage-systems/bag-storage
  - IRRI Rice Knowledge Bank, hermetic storage using local containers. http://knowledgebank.irri.org/step-by-step-production/postharvest/storage/grain-storage-systems/hermetic-storage-systems/using-local-containers?tmpl=component&print=1
pictures:
  mouldy-sack: Un sac de paddy posé au sol contre un mur humide, ouvert sur des grains moisis et des charançons.
  raking: Une femme remue au râteau du paddy sur une bâche, avec un gros plan de la couche cotée 2 à 4 cm près de deux doigts.
  covering: Une bâche de paddy abritée sous une natte en plein midi, puis le paddy rentré sous un toit, la nuit.
  store: Des sacs rangés sur des palettes dans un magasin balayé, avec un passage coté 1 m le long des murs.
  airtight: Un bidon propre vu en coupe, rempli de semence jusqu'au bouchon fermé, avec un charançon arrêté dehors.
  road: Du paddy étalé sur une route goudronnée, mêlé de cailloux, près d'une moto, avec une croix.
  sacks-floor: Des sacs posés à même le sol, écartés du mur.
  sacks-raised: Des sacs posés sur une palette, écartés du mur.
  sacks-wall: Des sacs posés à même le sol, appuyés contre le mur.
  cracked-grain: Sous un soleil brûlant, un grain agrandi se fend et donne du riz cassé, avec une croix ; sous un soleil doux, un grain intact donne du riz entier, avec une coche.
cards:
  - id: problem
    kind: problem
    picture: mouldy-sack
    sentences:
      s1: Le paddy, c'est le grain de riz encore dans son enveloppe.
      s2: À la récolte, il contient beaucoup d'eau, même s'il paraît sec.
      s3: Mis en sac ainsi, il chauffe et moisit.
  - id: why
    kind: why
    picture: cracked-grain
    sentences:
      s4: Un sac moisi est un sac perdu.
      s5: Un paddy séché trop vite se casse au moulin et se vend moins cher.
      s6: Que votre riz vienne du bas-fond, du périmètre irrigué ou du plateau, séchez-le doucement.
  - id: spreading
    kind: step
    picture: raking
    sentences:
      s7: Commencez le séchage dans les 24 heures après la coupe.
      s8: Étalez le paddy sur une bâche ou une dalle propre.
      s9: Faites une couche de 2 à 4 cm, environ deux doigts couchés.
      s10: Remuez-la toutes les demi-heures, pendant 2 à 3 jours.
  - id: covering
    kind: step
    picture: covering
    sentences:
      s11: Quand le soleil de midi brûle, mettez le paddy à l'ombre, surtout la semence.
      s12: "Rentrez-le chaque soir et avant la pluie : un grain remouillé se fend."
      s13: Un grain bien sec casse net sous la dent.
      s14: "L'appareil du moulin est plus sûr : il doit marquer 14 pour cent d'eau, ou moins."
      s34: Pour garder le paddy 8 mois ou plus, descendez à 13 pour cent.
  - id: store
    kind: step
    picture: store
    sentences:
      s15: Balayez le magasin, et laissez refroidir le paddy avant de le mettre en sac.
      s16: Posez les sacs sur des planches surélevées, à 1 m des murs, un grand pas.
      s17: Toutes les 2 semaines, cherchez les insectes, les rats et l'odeur de moisi.
      s18:
        text: Ne mangez jamais de grain moisi, et n'en donnez pas aux animaux.
        safety: true
  - id: seed
    kind: step
    picture: airtight
    sentences:
      s19: Séchez la semence un peu plus, jusqu'à 12 pour cent.
      s20: Remplissez à ras bord un bidon propre, et fermez-le sans laisser passer l'air.
      s21: Bien sèche, la semence se garde ainsi un an.
      s35: Un simple sachet, lui, laisse passer l'air.
      s22:
        text: N'utilisez jamais un emballage de pesticide ou d'engrais.
        safety: true
      s23:
        text: N'ajoutez au grain ni insecticide du champ, ni comprimé contre les insectes.
        safety: true
      s36:
        text: Ces comprimés dégagent un gaz qui peut tuer.
        safety: true
  - id: mistake
    kind: mistake
    picture: road
    sentences:
      s24: L'erreur, c'est de sécher le paddy sur le goudron.
      s25: La route le chauffe trop, et y mêle des cailloux.
      s26: Ne mélangez pas non plus un lot humide avec un lot sec.
  - id: recap
    kind: recap
    picture: raking
    sentences:
      s27: Retenez trois choses.
      s28: Séchez en couche mince sur une bâche, en remuant souvent.
      s29: Mettez en sac un paddy sec et refroidi.
      s30: Gardez les sacs loin du sol et des murs.
  - id: task
    kind: task
    picture: store
    sentences:
      s31: Cette semaine, videz et balayez votre magasin.
      s32: Posez des planches sur des pierres pour porter les sacs.
      s33: Apportez une poignée de paddy au moulin, pour faire mesurer son humidité.
quiz:
  - id: q1
    kind: situation
    card: spreading
    prompt: Vous avez coupé et battu aujourd'hui. Quand commencez-vous le séchage ?
    options:
      a: La semaine prochaine.
      b: Quand tout le champ sera récolté.
      c: Demain au plus tard.
    answer: c
    explanation: Le paddy humide chauffe vite. Le séchage commence dans les 24 heures.
  - id: q2
    kind: situation
    card: store
    prompt: Vous visitez trois magasins. Lequel garde le mieux le paddy ?
    options:
      a:
        text: Ce magasin.
        picture: sacks-floor
      b:
        text: Ce magasin.
        picture: sacks-raised
      c:
        text: Ce magasin.
        picture: sacks-wall
    answer: b
    explanation: Loin du sol et des murs, les sacs restent secs.
  - id: q3
    kind: situation
    card: covering
    prompt: Le soir tombe, et votre paddy est à moitié sec. Que faites-vous ?
    options:
      a: Je le rentre sous un toit.
      b: Je le laisse dehors.
      c: Je le mélange avec du paddy bien sec.
    answer: a
    explanation: La rosée mouillerait les grains, et un grain remouillé se fend.
  - id: q4
    kind: recall
    card: spreading
    prompt: Quelle épaisseur de paddy étalez-vous sur la bâche ?
    options:
      a: Une main debout.
      b: Un tas épais, au milieu.
      c: Environ deux doigts couchés.
    answer: c
    explanation: Une couche de 2 à 4 cm sèche de façon régulière.
  - id: q5
    kind: situation
    card: mistake
    prompt: Vous cherchez où sécher votre paddy. Que choisissez-vous ?
    options:
      a: Une bâche propre.
      b: Le goudron bien chaud.
      c: La terre nue de la cour.
    answer: a
    explanation: Sur une bâche, le paddy sèche doucement, sans cailloux.
  - id: q6
    kind: situation
    card: store
    prompt: Votre paddy est sec, mais encore chaud de soleil. Que faites-vous ?
    options:
      a: Je le mets vite en sac.
      b: Je l'asperge d'eau.
      c: Je le laisse d'abord refroidir.
    answer: c
    explanation: Un paddy mis en sac tout chaud devient humide et peut moisir.
  - id: q7
    kind: situation
    card: store
    safety: true
    prompt: Vous trouvez un sac de paddy moisi. Qu'en faites-vous ?
    options:
      a: Je le jette.
      b: Je le donne aux poules.
      c: Je le lave pour le manger.
    answer: a
    explanation: Le grain moisi peut rendre malades les personnes et les animaux.
  - id: q8
    kind: situation
    card: seed
    safety: true
    prompt: Votre semence est bien sèche. Dans quoi la gardez-vous ?
    options:
      a: Un simple sachet noué.
      b: Un ancien bidon de pesticide, bien lavé.
      c: Un bidon propre, plein et fermé.
    answer: c
    explanation: Sans air, les insectes meurent. Un bidon de pesticide reste toujours dangereux.
  - id: q9
    kind: recall
    card: covering
    prompt: Comment est un grain bien sec sous la dent ?
    options:
      a: Il reste mou.
      b: Il casse d'un coup net.
      c: Il s'écrase comme une pâte.
    answer: b
    explanation: Un grain mou contient encore trop d'eau. Bien sec, il casse net.
  - id: q10
    kind: recall
    card: spreading
    prompt: Quand remuez-vous le paddy qui sèche ?
    options:
      a: Une fois par jour.
      b: Toutes les demi-heures.
      c: Le dernier jour.
    answer: b
    explanation: Remués souvent, tous les grains sèchent à la même vitesse.
