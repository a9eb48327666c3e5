id: rice-planting
title: Repiquer ou semer en ligne
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - Sowing 4 to 5 grains a hole and 50 kg a hectare when sowing direct.
    - Resowing empty holes about 12 days after direct sowing.
    - The example saving from line sowing (50 kg against 80 kg a hectare broadcast, at 550 FCFA a kilogram).
references:
  - Farm Warehouse, Step by Step Rice Production in Nigeria (trade site) (also gives pesticide advice that must not be copied). https://farmwarehouse.ng/step-by-step-maize-production-in-nigeria/
  - TalkAg, note on growing upland rice in Togo (farmer platform). https://www.talkag.com/post/?src=37843
  - Seed Co Malawi, NERICA 4 growing guide (seed company). https://seedcogroup.com/mw/fieldcrops/grow-nerica-4-rice-with-seed-co-expert-guide
  - PhilRice, How to transplant rice. https://www.pinoyrice.com/keycheck3-crop-establishment/how-to-transplant-rice/
  - Rice technology packages in the Collines, Benin (dissertation), sowing. http://memoireonline.com/11/13/8014/m_La-micro-finance-dans-l-adoption-de-nouveaux-paquets-technologiques-de-production-de-riz-dans-le-d44.html
  - Nzaranews (2023), Les prix des semences certifiées revus à la hausse. https://nzaranews.com/togo-les-prix-des-semences-certifiees-revus-a-la-hausse
pictures:
  broadcast: Un cultivateur courbé cherche les herbes dans un riz en désordre, serré par endroits et vide ailleurs.
  two-methods: À gauche, une femme repique des plants en ligne dans la boue, et à droite, un homme sème en ligne sur un plateau.
  knotted-line: Une corde à nœuds tendue entre deux piquets le long de lignes de riz, avec une main ouverte cotée 20 cm entre deux nœuds.
  depth: Vue en coupe, une main enfonce 3 plants dans la boue jusqu'à la première articulation du doigt, cotée 2 à 3 cm.
  seed-hole: Un trou vu en coupe dans une terre humide, coté 2 à 3 cm près d'un doigt, où une main dépose 5 grains.
  filling: Une cultivatrice place une jeune touffe dans le seul vide d'une ligne de riz, près du nombre 7.
  hill-shallow: Vue en coupe, trois plants debout, les racines juste sous la surface de la boue.
  hill-deep: Vue en coupe, trois plants enfoncés dans la boue jusqu'à la moitié des feuilles.
  hill-surface: Vue en coupe, trois plants penchés, les racines posées à l'air sur la boue.
  fistful: Vue en coupe, une grosse poignée de plants enfoncée très bas et jaunie, avec une croix, à côté d'une touffe peu profonde aux nombreuses tiges, avec une coche.
cards:
  - id: problem
    kind: problem
    picture: broadcast
    sentences:
      s1: Quand on jette la semence à la volée, le riz lève en désordre.
      s2: Ici, les plants s'étouffent, et là, le sol reste vide.
      s3: Pour désherber, vous ne savez plus où marcher.
  - id: why
    kind: why
    picture: two-methods
    sentences:
      s4: Semer en ligne facilite le désherbage et économise au moins un tiers de la semence.
      s36: Par exemple, cela fait environ 4 000 francs par quart d'hectare, au prix de 2023.
      s5: Repiquer, c'est replanter au champ les plants de la pépinière.
      s6: Repiquez en irrigué, et dans un bas-fond où vous maîtrisez l'eau.
      s7: Semez directement sur le plateau, ou dans un bas-fond où l'eau est incertaine.
  - id: spacing
    kind: step
    picture: knotted-line
    sentences:
      s8: Prenez une corde et faites un nœud tous les 20 cm.
      s9: C'est une main grande ouverte, du pouce au petit doigt.
      s10: Tendez la corde entre deux piquets et plantez à chaque nœud.
      s11: Déplacez-la ensuite de 20 cm pour la ligne suivante.
  - id: transplant
    kind: step
    picture: depth
    sentences:
      s12: Repiquez le jour même de l'arrachage, en gardant les plants mouillés, à l'ombre.
      s13: Mettez 2 à 3 plants ensemble, pour former une touffe.
      s14: Enfoncez-les de 2 à 3 cm, jusqu'au premier pli du doigt.
      s33: Si les plants ont vieilli, ajoutez un plant par touffe pour chaque semaine de retard.
  - id: direct
    kind: step
    picture: seed-hole
    sentences:
      s15: Pour semer directement, attendez que la pluie ait bien mouillé le sol.
      s37: Creusez de 2 à 3 cm, jusqu'au premier pli du doigt.
      s16: Mettez 4 à 5 grains par trou, puis recouvrez.
      s17: Prévoyez 500 g pour 100 m², soit 50 kg par hectare.
      s18: Sur le plateau, semez des grains secs.
      s19: Les grains déjà germés vont seulement sur la boue.
  - id: gaps
    kind: step
    picture: filling
    sentences:
      s20: Gardez quelques plants en réserve au bord du casier.
      s21: Dans les 7 jours après le repiquage, remplacez les touffes mortes.
      s22: Ressemez les trous vides environ 12 jours après un semis direct.
  - id: mistake
    kind: mistake
    picture: fistful
    sentences:
      s23: L'erreur, c'est d'enfoncer une grosse poignée de plants tout au fond de la boue.
      s24: Trop nombreux, ils se disputent la nourriture.
      s25: Trop profonds, ils font peu de nouvelles tiges.
      s34: Un plant unique par touffe demande des plants très jeunes et une eau bien maîtrisée.
      s35: Essayez cette méthode sur un seul casier, avec votre conseiller.
  - id: recap
    kind: recap
    picture: knotted-line
    sentences:
      s26: Retenez trois choses.
      s27: Laissez une main ouverte entre les touffes, dans les deux sens.
      s28: Repiquez 2 à 3 jeunes plants par touffe.
      s29: Plantez peu profond, au premier pli du doigt.
  - id: task
    kind: task
    picture: knotted-line
    sentences:
      s30: Cette semaine, nouez votre corde et plantez un premier casier avec elle.
      s31: Tracez ensuite un carré de 1 m de côté, soit un grand pas.
      s32: Vous devez y compter environ 25 touffes.
quiz:
  - id: q1
    kind: situation
    card: why
    prompt: Votre champ est sur le plateau. Comment installez-vous le riz ?
    options:
      a: Je repique des plants.
      b: Je sème à la volée.
      c: Je sème directement, en ligne.
    answer: c
    explanation: Sur le plateau, on sème directement. Les lignes facilitent le désherbage.
  - id: q2
    kind: recall
    card: transplant
    prompt: Quelle touffe est repiquée à la bonne profondeur ?
    options:
      a:
        text: Cette touffe.
        picture: hill-shallow
      b:
        text: Cette touffe.
        picture: hill-deep
      c:
        text: Cette touffe.
        picture: hill-surface
    answer: a
    explanation: À 2 ou 3 cm, le plant tient debout et fait vite de nouvelles tiges.
  - id: q3
    kind: situation
    card: spacing
    prompt: Vous nouez votre corde. Quel écart laissez-vous entre deux nœuds ?
    options:
      a: Trois doigts bien serrés.
      b: Une main ouverte.
      c: Toute la longueur du bras.
    answer: b
    explanation: Une main ouverte fait environ 20 cm. Chaque touffe a ainsi sa place.
  - id: q4
    kind: situation
    card: transplant
    prompt: Vous repiquez de jeunes plants. Combien en mettez-vous par touffe ?
    options:
      a: Une poignée.
      b: Une dizaine de plants ensemble.
      c: 2 ou 3 plants ensemble.
    answer: c
    explanation: 2 à 3 plants ont assez de place pour faire beaucoup de tiges.
  - id: q5
    kind: situation
    card: transplant
    prompt: Vous avez arraché vos plants ce matin. Quand les repiquez-vous ?
    options:
      a: Après deux jours de repos.
      b: Aujourd'hui même.
      c: Quand les racines auront séché.
    answer: b
    explanation: Un plant repiqué le jour même reprend plus vite.
  - id: q6
    kind: situation
    card: gaps
    prompt: Cinq jours après le repiquage, quelques touffes sont mortes. Que faites-vous ?
    options:
      a: Je les remplace avec mes plants de réserve.
      b: J'attends un mois.
      c: Je mets de l'engrais dans les vides.
    answer: a
    explanation: Remplacées dans la semaine, les touffes mûriront avec les autres.
  - id: q7
    kind: situation
    card: direct
    prompt: La pluie a mouillé votre champ de plateau. Quels grains semez-vous ?
    options:
      a: Des grains déjà germés.
      b: Des grains trempés trois jours.
      c: Des grains secs.
    answer: c
    explanation: Les grains germés vont seulement sur la boue. Ailleurs, ils sèchent.
  - id: q8
    kind: recall
    card: why
    prompt: Que gagnez-vous en semant en ligne ?
    options:
      a: Un champ sans herbes.
      b: Un désherbage plus facile.
      c: Un riz qui se passe d'engrais.
    answer: b
    explanation: Vous passez entre les lignes, et vous économisez aussi la semence.
  - id: q9
    kind: recall
    card: mistake
    prompt: Que devient un plant repiqué trop profond ?
    options:
      a: Il pousse plus vite.
      b: Il donne plus de grains.
      c: Il fait peu de nouvelles tiges.
    answer: c
    explanation: Un plant peu enfoncé fait plus de tiges, donc plus d'épis.
  - id: q10
    kind: recall
    card: task
    prompt: Combien de touffes compte un mètre carré bien planté ?
    options:
      a: Environ 25 touffes.
      b: Environ 9 touffes.
      c: Environ 100 touffes.
    answer: a
    explanation: Avec 20 cm d'écart, vous avez 5 lignes de 5 touffes.
