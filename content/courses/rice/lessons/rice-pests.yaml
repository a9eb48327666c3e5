id: rice-pests
title: Insectes, oiseaux et rats
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Inspecting 20 hills a week.
    - Calling the advisor at 1 damaged stem in 10.
references:
  - IRRI Rice Knowledge Bank, Rats. http://knowledgebank.irri.org/step-by-step-production/growth/pests-and-diseases/rats-in-pest-and-diseases
  - IRRI Rice Knowledge Bank, How to construct bunds. http://knowledgebank.irri.org/step-by-step-production/pre-planting/land-preparation/how-to-construct-bunds
  - Infonet-Biovision, rice stem borers. https://www.infonet-biovision.org/PlantHealth/MinorPests/spotted-stemborer-0
  - PhilRice, Young rice plants can take care of themselves. https://www.philrice.gov.ph/young-rice-plants-can-take-care-of-themselves/
  - CGSpace record 173342 on African rice gall midge and stem borers. https://buscador.una.edu.ni/Record/CGSpace173342
  - PhilRice PalayCheck, Pest management. https://www.pinoyrice.com/palaycheck/pest-management/
  - Rice Today (AfricaRice), Trouble from the sky. https://ricetoday.irri.org/trouble-from-the-sky
  - "de Mey and Demont, Bird Damage to Rice in Africa: Evidence and Control. https://www.scribd.com/document/495078128/346186177"
  - AgFax (2010), on AfricaRice work linking weeds and bird damage. http://agfax.blogspot.com/2010/05/rice-researchers-in-africa-trying-to.html
  - IRRI Rice Knowledge Bank, Rodent control (non-chemical). http://knowledgebank.irri.org/training/fact-sheets/pest-management/rats/rodent-control-non-chemical-in-lowland-irrigated-rice?print=1&tmpl=component
pictures:
  scouting: Une cultivatrice écarte une touffe de riz, sur un trajet en pointillé qui traverse le champ, marqué 20.
  allies: Une araignée, une libellule et une petite guêpe chassent des insectes sur le riz, chacune avec une coche.
  chewed-leaves: Une jeune touffe aux feuilles un peu trouées, puis, après une flèche, la même touffe avec de nouvelles feuilles entières.
  borer: Une tige de riz fendue montre une chenille, entre une touffe à la pousse centrale sèche et une touffe à l'épi blanc.
  guarding: Au lever du soleil, un adulte tire une corde à boîtes pour chasser de petits oiseaux d'une rizière en épis.
  rat-cut: Un rat près de tiges de riz coupées en biais à leur base, devant son terrier dans une diguette herbeuse.
  animal-caterpillar: Une chenille sur un plant de riz.
  animal-bird: Un petit oiseau à bec rouge sur un plant de riz.
  animal-spider: Une araignée sur un plant de riz.
  onion-leaf: Une touffe de riz porte un long tube pâle et creux, comme une feuille d'oignon, avec un petit moucheron agrandi dans un rond.
cards:
  - id: problem
    kind: problem
    picture: scouting
    sentences:
      s1: "Des feuilles trouées, des tiges coupées, des épis vidés : qui a fait cela ?"
      s3: En bas-fond, en irrigué ou sur le plateau, cherchez le coupable avant d'agir.
  - id: why
    kind: why
    picture: allies
    sentences:
      s2: À eux seuls, les oiseaux peuvent prendre un sac sur 10, ou plus.
      s4: "Mais d'autres bêtes vous aident : araignées, libellules et petites guêpes mangent les mauvais insectes."
      s5: Elles travaillent pour vous, gratuitement.
      s6: Traiter au hasard avec un insecticide coûte de l'argent et tue ces amies.
  - id: leaves
    kind: step
    picture: chewed-leaves
    sentences:
      s7: Un jeune riz remplace tout seul ses feuilles mangées.
      s8:
        text: Ne traitez pas pour ces trous pendant les 30 jours après le repiquage.
        safety: true
      s9:
        text: En semis direct, cette règle vaut pendant les 40 jours après le semis.
        safety: true
      s10:
        text: Mais si une masse de chenilles rase le champ, appelez le conseiller le jour même.
        safety: true
      s33:
        text: Même plus tard, ne traitez jamais sans son avis, ni avec un produit du coton.
        safety: true
      s34:
        text: Écoutez d'abord la leçon sur les pesticides.
        safety: true
  - id: borers
    kind: step
    picture: borer
    sentences:
      s11: Le foreur est une chenille qui vit dans la tige.
      s12: La pousse du milieu sèche, ou bien l'épi sort blanc et vide.
      s35: Si vous tirez dessus, cela s'arrache facilement.
      s13: Aucun produit ne remplira cet épi.
      s14: Appelez le conseiller dès qu'une tige sur 10 est touchée.
      s15: Après la récolte, enfouissez ou inondez les pieds coupés, où le foreur se cache.
  - id: midge
    kind: step
    picture: onion-leaf
    sentences:
      s16: Une tige creuse comme une feuille d'oignon est l'œuvre d'un petit moucheron.
      s36: Elle ne donnera pas d'épi.
      s17: Contre ce moucheron, plantez tôt, avec vos voisins, et évitez l'excès d'urée.
      s18: Sur le plateau, contre les termites, semez à temps et utilisez du compost bien mûr.
  - id: birds
    kind: step
    picture: guarding
    sentences:
      s19: Les oiseaux arrivent dès que le grain contient du lait.
      s20: Gardez le champ à l'aube et en fin d'après-midi, et déplacez souvent les épouvantails.
      s21: "Relayez-vous entre adultes : les enfants restent à l'école."
  - id: mistake
    kind: mistake
    picture: rat-cut
    sentences:
      s22: Des tiges coupées en biais, près du sol, c'est le travail des rats.
      s23: L'erreur, c'est de les combattre seul.
      s24: Nettoyez les diguettes et piégez avec le village, du labour jusqu'à 3 semaines après la plantation.
      s25:
        text: "Ne posez jamais de grains empoisonnés : ils peuvent tuer enfants et animaux."
        safety: true
  - id: recap
    kind: recap
    picture: allies
    sentences:
      s26: Retenez trois choses.
      s27: Regardez votre riz de près chaque semaine.
      s28: Protégez les araignées et les libellules.
      s29: Luttez avec vos voisins contre les rats et les oiseaux, sans poison.
  - id: task
    kind: task
    picture: scouting
    sentences:
      s30: Cette semaine, traversez votre champ et ouvrez 20 touffes.
      s31: Comptez les tiges saines, les tiges abîmées et les araignées.
      s32: Recommencez chaque semaine pour voir ce qui change.
quiz:
  - id: q1
    kind: recall
    card: why
    prompt: Laquelle de ces bêtes protège votre riz ?
    options:
      a:
        text: Cette bête.
        picture: animal-caterpillar
      b:
        text: Cette bête.
        picture: animal-bird
      c:
        text: Cette bête.
        picture: animal-spider
    answer: c
    explanation: L'araignée mange les insectes qui attaquent le riz.
  - id: q2
    kind: situation
    card: leaves
    safety: true
    prompt: Deux semaines après le repiquage, quelques feuilles sont trouées. Que faites-vous ?
    options:
      a: Je traite tout le champ aussitôt.
      b: Je surveille sans traiter.
      c: J'arrache toutes les touffes trouées.
    answer: b
    explanation: Le jeune riz refait ses feuilles. Un traitement tuerait ses amies les araignées.
  - id: q3
    kind: situation
    card: leaves
    prompt: Ce matin, une masse de chenilles rase votre jeune riz. Que faites-vous ?
    options:
      a: J'appelle le conseiller aujourd'hui même.
      b: J'attends une semaine.
      c: Je donne plus d'urée.
    answer: a
    explanation: Ces chenilles peuvent détruire un champ très vite.
  - id: q4
    kind: situation
    card: borers
    prompt: Un épi blanc s'arrache facilement quand vous tirez. Qui est le coupable ?
    options:
      a: Un oiseau.
      b: Une maladie des feuilles.
      c: Le foreur de tige.
    answer: c
    explanation: Le foreur a rongé la tige de l'intérieur.
  - id: q5
    kind: situation
    card: mistake
    prompt: Vous trouvez des tiges coupées en biais, près du sol. Qui est passé ?
    options:
      a: Des rats.
      b: Des oiseaux.
      c: Des moucherons.
    answer: a
    explanation: Le rat coupe la tige en biais, près de sa base.
  - id: q6
    kind: situation
    card: borers
    prompt: Les foreurs ont attaqué cette année. Que faites-vous des pieds coupés, après la récolte ?
    options:
      a: Je les laisse repousser.
      b: Je les enfouis par un labour.
      c: Je les laisse sur pied.
    answer: b
    explanation: Le foreur se cache dans les pieds coupés en attendant le prochain riz.
  - id: q7
    kind: situation
    card: mistake
    safety: true
    prompt: Les rats sont nombreux au moment du labour. Que faites-vous ?
    options:
      a: Je les chasse seul.
      b: Je pose des grains empoisonnés.
      c: Je piège avec tout le village.
    answer: c
    explanation: La lutte réussit ensemble. Le poison peut tuer des enfants et des animaux.
  - id: q8
    kind: recall
    card: birds
    prompt: À quel moment gardez-vous surtout le champ contre les oiseaux ?
    options:
      a: À l'aube et en fin d'après-midi.
      b: En plein midi.
      c: Au milieu de la nuit.
    answer: a
    explanation: Les oiseaux viennent surtout manger tôt le matin et avant le soir.
  - id: q9
    kind: situation
    card: midge
    prompt: Des tiges ressemblent à des feuilles d'oignon. Que changerez-vous la prochaine fois ?
    options:
      a: Je mettrai plus d'urée.
      b: Je planterai tôt.
      c: Je planterai après mes voisins.
    answer: b
    explanation: Ce moucheron attaque surtout le riz tardif ou trop nourri en urée.
  - id: q10
    kind: recall
    card: birds
    prompt: Quand commencez-vous à garder le champ contre les oiseaux ?
    options:
      a: Quand le grain est dur.
      b: Dès que le grain est en lait.
      c: Seulement la veille de la récolte.
    answer: b
    explanation: Les oiseaux vident déjà les grains en lait, bien avant la récolte.
