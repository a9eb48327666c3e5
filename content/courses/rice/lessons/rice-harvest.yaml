id: rice-harvest
title: Récolter et battre
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The cutting height of 5 to 10 cm, which comes from a Malawian guide.
references:
  - IRRI post-production course, Harvest at the right moment. http://www.knowledgebank.irri.org/postproductioncourse/index.php/what-is-harvesting/harvest-at-the-right-moment
  - AfricaRice Rice Hub, Harvesting date. http://www.ricehub.org/RT/harvest/harvesting-date/
  - Zaulimi (Malawi), rice harvesting and post-harvest management (also gives pesticide advice that must not be copied). https://zaulimi.com/web/index.php/docs/crops-mbewu/rice-10525/harvesting-and-post-harvest-management-10547
  - IRRI e-learning, Sun drying. http://knowledgebank.irri.org/ericeproduction/VI.B.2_Sun_drying.htm
  - Gapola (2020), ANSAT purchase and sale prices. https://gapola.tg/togo-lansat-accroit-la-bancarisation-des-producteurs/
pictures:
  shedding: Des épis trop secs perdent leurs grains sur le sol, où des oiseaux les picorent.
  three-stages: Trois épis, vert, doré et desséché, au-dessus de leur riz décortiqué, crayeux, entier et brisé, avec une coche sur le doré.
  ripe-panicle: Une main soutient un épi de riz doré et courbé, au-dessus d'une rangée de 8 grains jaunes et 2 grains verts.
  sickle: Une cultivatrice coupe le riz à la faucille, à une hauteur cotée 5 à 10 cm, près de gerbes posées sur une bâche.
  threshing: Deux adultes battent des gerbes sur un tonneau, au milieu d'une large bâche qui reçoit tous les grains.
  hot-stack: Un grand tas de gerbes en coupe, dont le cœur chaud montre des grains brunis, avec une croix.
  head-green: Un épi aux grains presque tous verts.
  head-yellow: Un épi courbé, aux grains jaunes, avec quelques grains verts à la base.
  head-shed: Un épi brun et sec, auquel il manque beaucoup de grains.
cards:
  - id: problem
    kind: problem
    picture: shedding
    sentences:
      s1: Votre riz est mûr, mais les aides et la bâche ne sont pas là.
      s2: Chaque jour, des grains tombent et les oiseaux se servent.
      s3: Des mois de travail se perdent ainsi, en bas-fond, en irrigué ou sur le plateau.
  - id: why
    kind: why
    picture: three-stages
    sentences:
      s4: Coupé trop tôt, le riz donne des grains légers, blancs comme la craie.
      s5: Coupé trop tard, il se fend, puis se casse au moulin.
      s6: Vous avez alors moins de sacs, et chaque sac se vend moins cher.
      s31: Prenons l'exemple d'un sac de riz de 25 kg, en 2020.
      s32: En grains cassés, il valait 3 000 francs de moins.
  - id: ripeness
    kind: step
    picture: ripe-panicle
    sentences:
      s7: Le riz est prêt environ 30 jours après la floraison.
      s8: Regardez les grains, car les feuilles peuvent rester vertes.
      s9: Coupez quand 8 grains sur 10 ont la couleur de la paille.
      s10: "Pressez aussi les grains du bas de l'épi : ils doivent être fermes."
  - id: cutting
    kind: step
    picture: sickle
    sentences:
      s11: Réservez vos aides, vos sacs et votre bâche 10 jours avant la récolte.
      s12: Le matin de la récolte, attendez que la rosée sèche.
      s13: Coupez à 5 ou 10 cm du sol, au plus la largeur d'une main.
      s14: Posez les gerbes, les paquets de riz coupé, sur une bâche, jamais dans la boue.
  - id: threshing
    kind: step
    picture: threshing
    sentences:
      s15: Battez le riz le jour même, pour séparer les grains de la paille.
      s16: Placez-vous au milieu d'une grande bâche, qui reçoit les grains sans terre ni cailloux.
      s17: Vannez aussitôt, pour chasser les débris et les grains vides.
      s33: Gardez chaque variété à part.
      s18:
        text: Avec une batteuse, éloignez les enfants et ne portez aucun habit flottant.
        safety: true
  - id: mistake
    kind: mistake
    picture: hot-stack
    sentences:
      s19: L'erreur, c'est d'entasser les gerbes en attendant la batteuse.
      s20: Le tas chauffe, et les grains peuvent se tacher en un seul jour.
      s21: Coupez seulement ce que vous pouvez battre dans la journée.
      s22: Ne laissez pas non plus le riz sécher sur pied pendant l'harmattan.
  - id: recap
    kind: recap
    picture: threshing
    sentences:
      s23: Retenez trois choses.
      s24: Coupez quand 8 grains sur 10 sont jaunes.
      s25: Battez le jour même de la coupe.
      s26: Travaillez toujours sur une bâche propre.
  - id: task
    kind: task
    picture: ripe-panicle
    sentences:
      s27: Quand votre riz jaunit, prenez quelques épis à plusieurs endroits du champ.
      s28: Détachez les grains, mélangez-les et prenez-en 100 au hasard.
      s29: Si 80 sont jaunes, il est temps de récolter.
      s30: Sinon, recommencez dans 2 ou 3 jours.
quiz:
  - id: q1
    kind: situation
    card: ripeness
    prompt: Vous regardez les épis de trois casiers. Lequel est bon à couper ?
    options:
      a:
        text: Cet épi.
        picture: head-green
      b:
        text: Cet épi.
        picture: head-yellow
      c:
        text: Cet épi.
        picture: head-shed
    answer: b
    explanation: Avec 8 grains jaunes sur 10, l'épi est plein et ne perd pas encore ses grains.
  - id: q2
    kind: situation
    card: ripeness
    prompt: Les grains sont jaunes et fermes, mais les feuilles restent vertes. Que faites-vous ?
    options:
      a: Je récolte.
      b: J'attends que les feuilles sèchent.
      c: Je remets de l'eau dans le casier.
    answer: a
    explanation: C'est le grain qui donne le signal. Les feuilles peuvent rester vertes.
  - id: q3
    kind: situation
    card: cutting
    prompt: Vous arrivez pour couper, et le riz est couvert de rosée. Que faites-vous ?
    options:
      a: Je coupe aussitôt.
      b: J'attends que la rosée sèche.
      c: Je coupe et j'entasse les gerbes mouillées.
    answer: b
    explanation: Des gerbes mouillées chauffent vite et se battent mal.
  - id: q4
    kind: situation
    card: mistake
    prompt: Votre champ est trop grand pour être battu en un jour. Comment faites-vous ?
    options:
      a: Je coupe tout et j'entasse.
      b: Je coupe chaque jour ce que je peux battre.
      c: Je laisse sécher un mois sur pied.
    answer: b
    explanation: En tas, les gerbes chauffent. Trop longtemps sur pied, les grains tombent.
  - id: q5
    kind: situation
    card: threshing
    prompt: Vos gerbes sont coupées. Où les battez-vous ?
    options:
      a: Sur la terre bien balayée.
      b: Sur une bâche.
      c: Sur le bord de la route.
    answer: b
    explanation: La bâche garde tous les grains, sans terre ni cailloux.
  - id: q6
    kind: situation
    card: threshing
    safety: true
    prompt: La batteuse tourne, et des enfants s'approchent. Que faites-vous ?
    options:
      a: Je les laisse regarder.
      b: Je leur demande de passer les gerbes.
      c: Je les éloigne de la machine.
    answer: c
    explanation: Une batteuse peut attraper une main ou un habit en un instant.
  - id: q7
    kind: situation
    card: threshing
    prompt: Vous récoltez deux variétés la même semaine. Comment les battez-vous ?
    options:
      a: Séparément, l'une après l'autre.
      b: Ensemble, en un seul tas.
      c: Ensemble, et le moulin triera.
    answer: a
    explanation: Chaque variété reste à part, pour donner un riz régulier.
  - id: q8
    kind: recall
    card: why
    prompt: Qu'arrive-t-il au riz coupé trop tard ?
    options:
      a: Il se casse au moulin.
      b: Il remplit plus de sacs.
      c: Il donne plus de grains entiers.
    answer: a
    explanation: Le grain trop sec se fend au champ, puis se brise au moulin.
  - id: q9
    kind: recall
    card: ripeness
    prompt: Combien de temps après la floraison le riz est-il prêt ?
    options:
      a: Environ une semaine.
      b: Environ 2 mois.
      c: Environ 30 jours.
    answer: c
    explanation: Le grain met environ un mois à se remplir. Vérifiez ensuite sa couleur.
  - id: q10
    kind: situation
    card: task
    prompt: Sur 100 grains, vous en comptez 50 jaunes. Que faites-vous ?
    options:
      a: Je coupe aujourd'hui.
      b: Je reviens dans un mois.
      c: Je recompte dans quelques jours.
    answer: c
    explanation: Il est encore trop tôt. Attendez 80 grains jaunes sur 100.
