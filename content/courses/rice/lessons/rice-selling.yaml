id: rice-selling
title: Étuver, vendre et compter
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The example budget (420,000 FCFA of costs, 3,500 kg of paddy at 175 FCFA). No Togolese farm-gate price was found.
    - About 64 kg of rice from 100 kg of paddy in a good mill, which is worked out from national figures.
references:
  - Technical efficiency of irrigated rice farms in Togo (dissertation), sector overview. http://memoireonline.com/01/10/3090/m_Evaluation-de-lefficience-technique-des-exploitations-riricoles-du-perimetre-irrigu14.html
  - Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse
  - Agritorch (2023), La subvention des engrais au Togo. https://agritorch.tg/la-subvention-des-engrais-au-togo-un-veritable-soutien-au-secteur-agricole
  - AfricaRice and partners, Cashing in with parboiled rice (video summary). https://kenaff.fo-library.org/videos/cashing-in-with-parboiled-rice
  - CNRA Côte d'Ivoire, Technologie GEM. https://cnra.ci/technologie-gem/
  - IRRI (2016), Rice milling situation and technology in Bangladesh. https://www.scribd.com/document/591689826/RiceMillingReportDecember16
  - Gapola (2020), ANSAT purchase and sale prices. https://gapola.tg/togo-lansat-accroit-la-bancarisation-des-producteurs/
  - Contract Farming and Rice Quality Upgrading under ESOP in Togo (University of Ghana thesis, copy of the abstract). https://eduprojecttopics.com/contract-farming-and-rice-quality-upgrading-assessing-smallholder-farmers-motivation-performance-and-constraints-under-the-business-services-and-farmers-organisation-esop-in-togo/
pictures:
  heaped-bowl: Un bol de commerçant débordant de paddy, avec une croix, à côté d'un sac sur une balance, avec une coche.
  grades: Trois tas de riz, en grains entiers, brisés et finement brisés, sous des piles de pièces de plus en plus basses.
  steamer: Une marmite en coupe sur le feu, avec l'eau au fond et le paddy au-dessus, dans un panier percé traversé par la vapeur.
  milling: Un sac de paddy marqué 100 kg entre dans un moulin, d'où sortent un sac de riz marqué 64 kg, du son et des enveloppes.
  weighing: Des cultivatrices et un acheteur regardent une balance dont l'aiguille est sur 0, près de sacs et d'un papier signé.
  notebook: Un cahier à deux colonnes, avec des sacs de paddy marqués 612 500, puis semence, engrais et daba marqués 420 000, et en bas 192 500.
  pot-above: Une marmite en coupe sur le feu, le paddy dans un panier au-dessus de l'eau.
  pot-under: Une marmite en coupe sur le feu, le panier de paddy plongé dans l'eau.
  pot-dry: Une marmite en coupe sur le feu, avec un panier de paddy et sans eau.
cards:
  - id: problem
    kind: problem
    picture: heaped-bowl
    sentences:
      s1: À la récolte, tout le monde vend et les prix baissent.
      s2: L'acheteur mesure avec son grand bol, rempli à déborder.
      s3: En bas-fond, en irrigué ou sur le plateau, votre gain se joue aussi ce jour-là.
  - id: why
    kind: why
    picture: grades
    sentences:
      s4: Un riz propre et entier se vend plus cher qu'un riz cassé.
      s5: Par exemple, en 2020, un sac de 25 kg de grains longs valait 13 000 francs.
      s6: Le même sac de grains cassés valait 10 000 francs.
      s7: "Tous nos prix sont des exemples : vérifiez ceux de votre marché."
  - id: soaking
    kind: step
    picture: steamer
    sentences:
      s8: Étuver, c'est passer le paddy à la vapeur, pour qu'il casse moins.
      s9: Faites-le seulement si votre acheteur le demande.
      s10: Lavez le paddy, puis chauffez-le dans une eau très chaude, sans la faire bouillir.
      s31: Laissez-le tremper une nuit, hors du feu.
      s11: Égouttez-le et placez-le dans un panier percé, au-dessus de l'eau bouillante.
      s32: Laissez passer la vapeur environ 30 minutes, jusqu'à ce que les enveloppes s'ouvrent.
      s12:
        text: Ne touchez pas l'eau chaude, et éloignez les enfants.
        safety: true
  - id: milling
    kind: step
    picture: milling
    sentences:
      s13: Séchez le paddy étuvé au soleil, puis finissez à l'ombre.
      s14: Étuvé ou non, apportez au moulin un paddy sec, d'une seule variété.
      s15: Avec 100 kg de paddy, un bon moulin donne environ 64 kg de riz.
      s33: Un moulin à rouleau d'acier en donne 55 au plus.
      s16: Vérifiez que la vente de ce riz paiera le paddy, le moulin et le transport.
  - id: selling
    kind: step
    picture: weighing
    sentences:
      s17: Vendez au poids, sur une balance qui marque zéro à vide.
      s18: Groupez-vous, et faites écrire le prix, la qualité et la date du paiement.
      s19: Si possible, gardez des sacs bien secs pour les vendre plus tard.
  - id: mistake
    kind: mistake
    picture: notebook
    sentences:
      s20: L'erreur, c'est de prendre l'argent de la vente pour le bénéfice.
      s21: Par exemple, la récolte d'un hectare vaut 612 500 francs, en comptant le riz mangé.
      s22: Semence, engrais, labour, transport et travail, même celui de la famille, coûtent 420 000 francs.
      s23: "Le bénéfice est ce qui reste : 192 500 francs."
      s34: Pour un quart d'hectare, cela fait environ 48 000 francs.
      s35: Retirez encore le loyer du champ et les intérêts, si vous en payez.
  - id: recap
    kind: recap
    picture: weighing
    sentences:
      s24: Retenez trois choses.
      s25: Un riz propre et entier rapporte plus.
      s26: Vendez au poids, avec un accord écrit.
      s27: Retirez toutes vos dépenses pour connaître votre bénéfice.
  - id: task
    kind: task
    picture: notebook
    sentences:
      s28: Cette semaine, entrez vos dépenses et vos ventes dans l'application.
      s29: Divisez les dépenses par le nombre de kilos récoltés.
      s36: Dans notre exemple, chaque kilo coûte 120 francs.
      s30: En dessous de ce prix par kilo, vous vendez votre paddy à perte.
quiz:
  - id: q1
    kind: situation
    card: selling
    prompt: Un acheteur veut mesurer votre paddy avec son grand bol. Que proposez-vous ?
    options:
      a: De remplir le bol à déborder.
      b: De le peser.
      c: D'estimer les sacs à l'œil.
    answer: b
    explanation: Les bols changent de taille. La balance donne le vrai poids.
  - id: q2
    kind: situation
    card: soaking
    prompt: Vous passez votre paddy à la vapeur. Quelle marmite est bien installée ?
    options:
      a:
        text: Cette marmite.
        picture: pot-above
      b:
        text: Cette marmite.
        picture: pot-under
      c:
        text: Cette marmite.
        picture: pot-dry
    answer: a
    explanation: Plongé dans l'eau, le paddy cuirait. Seule la vapeur doit le traverser.
  - id: q3
    kind: situation
    card: mistake
    prompt: Par exemple, vous vendez pour 100 000 francs, après 60 000 francs de dépenses. Quel est le bénéfice ?
    options:
      a: 100 000 francs.
      b: 60 000 francs.
      c: 40 000 francs.
    answer: c
    explanation: Le bénéfice, c'est la vente moins toutes les dépenses.
  - id: q4
    kind: situation
    card: soaking
    prompt: Votre acheteur veut seulement du riz blanc ordinaire. Que faites-vous du paddy sec ?
    options:
      a: Je l'étuve quand même.
      b: Je le porte directement au moulin.
      c: Je le fais bouillir.
    answer: b
    explanation: On étuve seulement quand l'acheteur demande du riz étuvé.
  - id: q5
    kind: situation
    card: milling
    prompt: Vous partez au moulin. Quel paddy emportez-vous ?
    options:
      a: Un lot encore humide.
      b: Un lot sec, de plusieurs variétés mêlées.
      c: Un lot sec, d'une seule variété.
    answer: c
    explanation: Un paddy sec et sans mélange donne plus de grains entiers.
  - id: q6
    kind: situation
    card: selling
    prompt: Un acheteur promet de vous payer le mois prochain. Que demandez-vous ?
    options:
      a: Un accord écrit, avec le prix et la date.
      b: Sa parole seulement.
      c: De fixer le prix plus tard.
    answer: a
    explanation: L'écrit garde la preuve du prix, de la qualité et de la date.
  - id: q7
    kind: situation
    card: soaking
    safety: true
    prompt: Le paddy chauffe dans l'eau, et un enfant joue près du feu. Que faites-vous ?
    options:
      a: Je l'éloigne.
      b: Je lui confie la marmite.
      c: Je le laisse jouer sous mes yeux.
    answer: a
    explanation: Le feu, l'eau chaude et la vapeur brûlent gravement.
  - id: q8
    kind: situation
    card: mistake
    prompt: Votre famille a désherbé sans être payée. Comment comptez-vous ce travail ?
    options:
      a: Comme gratuit.
      b: Comme de l'argent gagné.
      c: Comme une dépense.
    answer: c
    explanation: Le travail de la famille a une valeur. Comptez-le pour connaître le vrai bénéfice.
  - id: q9
    kind: recall
    card: why
    prompt: Quel riz se vend le plus cher ?
    options:
      a: Le riz aux grains entiers.
      b: Le riz en fines brisures.
      c: Le riz mélangé.
    answer: a
    explanation: Les acheteurs paient plus pour des grains propres et entiers.
  - id: q10
    kind: recall
    card: milling
    prompt: Un sac de paddy passe au moulin. Quelle part de son poids revient en riz ?
    options:
      a: Environ un quart.
      b: Un peu plus de la moitié.
      c: Presque tout le poids du sac.
    answer: b
    explanation: Le moulin enlève les enveloppes et le son, qui pèsent lourd.
