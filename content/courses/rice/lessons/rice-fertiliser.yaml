id: rice-fertiliser
title: L'engrais NPK et l'urée
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The default rate of 200 kg of NPK 15-15-15 and 100 kg of urea a hectare.
    - Urea at tillering and at panicle initiation, since the sources disagree on timing.
    - Keeping the basin closed for 3 to 5 days after urea.
    - The second urea about 35 days after sowing for 100-day upland rice, and what to give when the two urea dates nearly meet.
references:
  - IRRI Rice Knowledge Bank, Three growth phases. http://www.knowledgebank.irri.org/extension/index.php/three-growth-phases
  - Savoir News quoting ITRA (2022), Deux variétés de riz prêtes à être vulgarisées. https://savoirnews.net/blog/2022/01/28/booster-la-production-rizicole-au-togo-deux-varietes-de-riz-pretes-a-etre-vulgarisees
  - Fertilizer Recommendations for Maize and Rice Based on Participatory Nutrient Omission Trials (IFDC and PADAT, Togo). https://link.springer.com/chapter/10.1007/978-3-319-58789-9_10
  - Télégramme228 on allAfrica (2020), FertiTogo (ITRA) rice advice for the Binah. https://fr.allafrica.com/stories/202006250920.html
  - allAfrica (2020), FertiTogo (ITRA) advice for Tône. https://fr.allafrica.com/stories/202006270272.html
  - Centre d'Innovations Vertes rice sheet 5, Fertilisation de la culture. https://wiki.afris.org/display/CIV/5+Fertilisation+de+la+culture+-+Riz+-+Production+-+06050602
  - Rate and time of nitrogen fertilizer application on rice (trial abstract). https://eurekamag.com/research/000/748/000748331.php
  - IRRI Rice Knowledge Bank, Nitrogen split applications. http://knowledgebank.irri.org/training/fact-sheets/nutrient-management/nitrogen-split-applications?print=1&tmpl=component
pictures:
  washed-away: Des granulés blancs partent avec l'eau par une diguette ouverte, devant un riz pâle envahi d'herbes.
  bags: Quatre sacs marqués 15-15-15 avec des granulés gris et deux sacs marqués 46 avec des granulés blancs, devant un champ marqué 1 ha.
  three-doses: Trois stades du riz sur 100 m², le plant repiqué avec 2 kg de granulés gris, puis la jeune touffe et la grande touffe avec chacune 500 g de granulés blancs.
  split-stem: Une tige de riz fendue et agrandie, avec une minuscule pointe blanche et plumeuse au-dessus du dernier nœud.
  closed-basin: À gauche, un cultivateur épand l'urée dans un casier propre et fermé, et à droite, l'engrais est enterré à côté d'une ligne de riz de plateau.
  measure-tin: Une boîte remplie d'urée jusqu'à un trait, sur une balance qui affiche 500 g.
  stem-empty: Une tige fendue, toute verte à l'intérieur, sans rien au-dessus du nœud.
  stem-tip: Une tige fendue, avec une minuscule plume blanche au-dessus du dernier nœud.
  stem-headed: Une tige fendue, surmontée d'un grand épi déjà sorti.
  npk-start: Une cultivatrice épand des granulés gris sur un casier tout juste repiqué, coté 10 m sur 10 m, avec un seau marqué 2 kg et un sac marqué 15-15-15.
  first-urea: Une jeune touffe de riz qui sort de nouvelles tiges à sa base, près d'une boîte de granulés blancs marquée 500 g et d'un carré marqué 100 m².
  wasted-urea: Une boîte d'urée barrée d'une croix au-dessus de trois scènes, une eau qui coule, un riz envahi d'herbes et un riz vert foncé.
cards:
  - id: problem
    kind: problem
    picture: washed-away
    sentences:
      s1: Vous avez payé l'engrais, mais votre riz reste pâle.
      s2: L'eau l'a emporté, ou les herbes l'ont mangé.
      s3: Il faut la bonne quantité, au bon moment.
  - id: why
    kind: why
    picture: bags
    sentences:
      s4: Bien utilisé, un sac d'urée peut donner jusqu'à 500 kg de paddy en plus.
      s5:
        text: Demandez d'abord à votre conseiller la dose de votre zone.
        safety: true
      s6:
        text: Sinon, comptez par hectare 4 sacs de NPK triple 15 et 2 sacs d'urée.
        safety: true
      s7:
        text: Chaque sac pèse 50 kg.
        safety: true
  - id: npk
    kind: step
    picture: npk-start
    sentences:
      s8: Le NPK est l'engrais du départ, en bas-fond, en irrigué et sur le plateau.
      s9:
        text: Mettez-le au semis direct, ou dans les 4 jours après le repiquage.
        safety: true
      s10:
        text: Il en faut 2 kg pour 100 m², un carré de 10 grands pas de côté.
        safety: true
      s33:
        text: Pour un quart d'hectare, cela fait un sac.
        safety: true
  - id: first-urea
    kind: step
    picture: first-urea
    sentences:
      s11:
        text: L'urée, l'engrais blanc, se donne en deux fois.
        safety: true
      s12:
        text: Donnez la première moitié quand le riz multiplie ses tiges.
        safety: true
      s13:
        text: C'est 2 à 3 semaines après le repiquage, ou 3 semaines après le semis direct.
        safety: true
      s14:
        text: Mettez 500 g pour 100 m², soit un sac par hectare.
        safety: true
  - id: second-urea
    kind: step
    picture: split-stem
    sentences:
      s15:
        text: Environ 65 jours avant la récolte, fendez une grosse tige dans sa longueur.
        safety: true
      s16:
        text: Pour un riz de 120 jours, c'est vers 55 jours après le semis.
        safety: true
      s34:
        text: Pour un riz de plateau de 100 jours, c'est vers 35 jours après le semis.
        safety: true
      s17: "Cherchez une minuscule plume blanche au-dessus du dernier nœud : c'est l'épi qui naît."
      s18:
        text: Donnez alors la deuxième urée, encore 500 g pour 100 m².
        safety: true
      s35:
        text: Si vos deux apports d'urée tombent presque ensemble, demandez la dose au conseiller.
        safety: true
  - id: spread
    kind: step
    picture: closed-basin
    sentences:
      s19:
        text: Désherbez 2 jours avant l'urée, et baissez l'eau si elle est haute.
        safety: true
      s20:
        text: Épandez quand les feuilles sont sèches, et gardez le casier fermé 3 à 5 jours.
        safety: true
      s21: Sur le plateau, enterrez l'engrais en sol humide, près de la ligne, sans toucher les grains.
      s22: Si le sol est sec ou qu'un orage arrive, attendez.
  - id: mistake
    kind: mistake
    picture: wasted-urea
    sentences:
      s23: L'erreur, c'est de jeter l'urée dans l'eau qui coule, ou parmi les herbes.
      s24:
        text: N'en donnez pas à un riz vert foncé, taché, ou dont les épis sont sortis.
        safety: true
      s25: Si l'argent manque, nourrissez d'abord vos casiers les mieux entretenus.
  - id: recap
    kind: recap
    picture: three-doses
    sentences:
      s26: Retenez trois choses.
      s27:
        text: Donnez le NPK au départ.
        safety: true
      s28:
        text: Donnez l'urée quand les tiges se multiplient, puis quand l'épi naît.
        safety: true
      s29: Désherbez et fermez le casier avant d'épandre.
  - id: task
    kind: task
    picture: measure-tin
    sentences:
      s30: Mesurez votre parcelle, puis calculez vos trois apports.
      s31:
        text: Pesez 500 g d'urée dans une boîte et marquez le niveau.
        safety: true
      s32:
        text: Gardez cette boîte loin de la cuisine et des enfants, et lavez-vous les mains.
        safety: true
quiz:
  - id: q1
    kind: situation
    card: npk
    safety: true
    prompt: Vous avez repiqué hier. Quel engrais donnez-vous maintenant ?
    options:
      a: Toute l'urée.
      b: Le NPK.
      c: Aucun avant un mois.
    answer: b
    explanation: Le jeune riz a besoin du NPK dès le départ, pour faire ses racines.
  - id: q2
    kind: situation
    card: second-urea
    safety: true
    prompt: Vous fendez trois tiges. Laquelle annonce le moment de la deuxième urée ?
    options:
      a:
        text: Cette tige.
        picture: stem-empty
      b:
        text: Cette tige.
        picture: stem-tip
      c:
        text: Cette tige.
        picture: stem-headed
    answer: b
    explanation: La minuscule plume blanche est l'épi qui naît. Nourrissez-le maintenant.
  - id: q3
    kind: situation
    card: spread
    prompt: C'est le moment de l'urée, mais le champ est plein d'herbes. Que faites-vous ?
    options:
      a: Je donne l'urée d'abord.
      b: Je mets davantage d'urée.
      c: Je désherbe, puis je donne l'urée.
    answer: c
    explanation: Sans désherbage, votre urée nourrit les herbes.
  - id: q4
    kind: situation
    card: spread
    prompt: Vous allez épandre l'urée, et un gros orage arrive. Que faites-vous ?
    options:
      a: J'attends un jour plus calme.
      b: J'épands très vite.
      c: J'épands, puis j'ouvre la diguette.
    answer: a
    explanation: L'eau de l'orage emporterait votre urée hors du champ.
  - id: q5
    kind: situation
    card: spread
    prompt: Vous donnez l'engrais à votre riz de plateau. Où le placez-vous ?
    options:
      a: Sous la terre, à côté de la ligne.
      b: Contre les grains.
      c: Sur les feuilles mouillées.
    answer: a
    explanation: Enterré en sol humide, l'engrais nourrit le riz sans le brûler.
  - id: q6
    kind: recall
    card: first-urea
    safety: true
    prompt: Comment donnez-vous l'urée pendant la campagne ?
    options:
      a: Toute au semis.
      b: En deux fois.
      c: Toute à la floraison.
    answer: b
    explanation: Une moitié nourrit les nouvelles tiges, et l'autre nourrit l'épi qui naît.
  - id: q7
    kind: situation
    card: mistake
    safety: true
    prompt: Votre riz est vert foncé après ses deux apports. Que faites-vous de l'urée restante ?
    options:
      a: Je l'épands aussi.
      b: Je la donne à la sortie des épis.
      c: Je la garde au magasin.
    answer: c
    explanation: Un riz vert foncé a assez d'urée. En rajouter gaspille votre argent.
  - id: q8
    kind: situation
    card: mistake
    prompt: Vous avez de l'engrais pour la moitié du champ. Quels casiers servez-vous ?
    options:
      a: Ceux qui sont le mieux entretenus.
      b: Ceux que l'eau traverse.
      c: Ceux qui ont le plus d'herbes.
    answer: a
    explanation: L'engrais rapporte le plus dans un casier propre qui garde son eau.
  - id: q9
    kind: recall
    card: spread
    prompt: Que faites-vous du casier juste après l'urée ?
    options:
      a: Je le vide complètement.
      b: J'y fais couler de l'eau fraîche.
      c: Je le garde fermé.
    answer: c
    explanation: L'urée fond dans l'eau. Si l'eau sort, l'urée part avec elle.
  - id: q10
    kind: recall
    card: why
    safety: true
    prompt: Qui vous donne la bonne dose d'engrais pour votre zone ?
    options:
      a: Le vendeur du marché.
      b: Un cultivateur d'une autre région.
      c: Le conseiller agricole.
    answer: c
    explanation: Les sols changent d'une zone à l'autre. Le conseil local passe en premier.
