id: cocoa-black-pod
title: La pourriture brune
review:
  status: unreviewed
  toConfirm:
    - Removing spotted pods every 7 days and burying them under 30 cm of soil.
    - The black pod programme for each zone, and present losses; the survey figures are old.
references:
  - "La pourriture brune des cabosses du cacaoyer due à Phytophthora sp. au Togo: détermination des espèces responsables (CIRAD record). https://sidalc.net/search/Record/dig-cirad-fr-538968"
  - Djiekpor et al., Influence de la pourriture brune des cabosses sur la cacaoculture au Togo (CIRAD record). https://sidalc.net/search/Record/dig-cirad-fr-538960
  - "Forest Phytophthoras of the World, Phytophthora megakarya: disease. https://forestphytophthoras.org/species/megakarya/disease"
  - Impact of removing diseased pods on cocoa black pod in Cameroon (Crop Protection, 2004). https://forestphytophthoras.org/references/impact-removing-diseased-pods-cocoa-black-pod-caused-phytophthora-megakarya-and-cocoa
  - Yara, Reducing cherelle wilt in cocoa (fertiliser maker). https://pre-english-master.yara.co.uk/crop-nutrition-master/cocoa/reducing-cherelle-wilt-in-cocoa
pictures:
  stages: Trois cabosses sur un tronc montrent une petite tache brune, puis une grande tache couverte de poudre blanche, puis une cabosse noire et desséchée.
  splash: Sous la pluie, des gouttes rebondissent de coques pourries au sol vers une cabosse basse, et coulent d'une cabosse noire sur une cabosse verte.
  air: Des flèches de vent passent sous des cacaoyers taillés, où un planteur décroche une vieille cabosse noire à la perche, près d'une rigole qui vide une flaque.
  round: Une planteuse coupe sur un tronc une cabosse verte tachée de brun, au-dessus d'un panier de cabosses malades, sous une rangée de sept soleils.
  bury: Un trou en coupe loin des arbres, avec des cabosses brunes sous 30 cm de terre et une coche, à côté de cabosses brunes jetées au pied d'un cacaoyer avec une croix.
  advisor: Un planteur montre à une conseillère une plaque rougeâtre et humide sur un tronc qui porte plusieurs cabosses brunes.
  pod-patch: Une grosse cabosse verte sur un tronc, avec une seule large tache brune.
  pod-specks: Une grosse cabosse verte sur un tronc, avec beaucoup de petits points noirs.
  pod-tiny: Une toute petite cabosse jaune et ridée, attachée à un tronc.
cards:
  - id: signs
    kind: problem
    picture: stages
    sentences:
      s1: Une tache brune et ferme apparaît sur une cabosse.
      s2: En quelques jours, elle s'élargit et se couvre d'une poudre blanche.
      s3: En deux semaines environ, les fèves sont touchées, et la cabosse noircit.
      s4: C'est la pourriture brune, la maladie de la saison des pluies.
  - id: spread
    kind: why
    picture: splash
    sentences:
      s5: Dans un champ très humide, elle peut prendre plus d'un sac sur deux.
      s6: Elle part du sol, avec les éclaboussures des premières pluies.
      s7: Ensuite, chaque cabosse pourrie laissée sur l'arbre contamine ses voisines.
  - id: air
    kind: step
    picture: air
    sentences:
      s8: Avant les pluies, décrochez toutes les vieilles cabosses noires, même les plus hautes.
      s9: Coupez les gourmands, ces pousses qui montent tout droit, et allégez l'ombre trop épaisse.
      s10: Creusez des rigoles pour vider les flaques.
      s11: Quand l'air passe, les cabosses sèchent vite et la maladie ralentit.
  - id: round
    kind: step
    picture: round
    sentences:
      s12: Pendant les pluies, visitez vos arbres chaque semaine.
      s13: Coupez toute cabosse malade, dès la première tache.
      s14: Nettoyez l'outil avant de toucher une cabosse saine.
      s15: De toutes petites cabosses jaunissent et se rident parfois sur le tronc.
      s16: "Souvent, ce n'est pas une maladie : l'arbre en porte trop, et traiter est inutile."
  - id: advisor
    kind: step
    picture: advisor
    sentences:
      s17: Retirer les cabosses malades ne suffit pas toujours.
      s36: Si la pourriture continue, ou si l'écorce devient rouge et mouillée, appelez le conseiller.
      s18:
        text: Il peut indiquer un fongicide, un produit contre la pourriture, autorisé pour le cacao.
        safety: true
      s19:
        text: Suivez la dose de l'étiquette, et portez toute la tenue de protection.
        safety: true
      s35:
        text: Après le traitement, attendez le délai écrit sur l'étiquette avant de récolter.
        safety: true
      s20:
        text: Ce produit protège les cabosses saines, mais ne guérit pas les autres.
        safety: true
      s21:
        text: Un insecticide, un produit contre les insectes, ne fait rien contre cette maladie.
        safety: true
  - id: bury
    kind: mistake
    picture: bury
    sentences:
      s22: L'erreur, c'est de laisser la cabosse coupée au pied de l'arbre.
      s23: À la prochaine pluie, la maladie remonte.
      s24: Emportez les cabosses malades dans un panier, loin des cacaoyers et des ruisseaux.
      s25: Enterrez-les sous 30 cm de terre, la longueur d'un avant-bras.
      s26: Sortez aussi du champ les tas de coques vides.
  - id: recap
    kind: recap
    picture: air
    sentences:
      s27: Retenez trois choses.
      s28: Faites entrer l'air avant les pluies.
      s29: Coupez chaque cabosse malade dès la première tache.
      s30: Sortez-la du champ et enterrez-la.
  - id: task
    kind: task
    picture: round
    sentences:
      s31: Marquez vingt arbres avec un ruban.
      s32: Chaque semaine, pendant un mois, retirez leurs cabosses malades.
      s33: Posez un caillou par cabosse, en faisant un tas par semaine.
      s34: Regardez si les tas diminuent.
quiz:
  - id: q1
    kind: situation
    card: signs
    prompt: Vous visitez votre champ. Quelle cabosse a la pourriture brune ?
    options:
      a: { text: Cette cabosse., picture: pod-patch }
      b: { text: Cette cabosse., picture: pod-specks }
      c: { text: Cette cabosse., picture: pod-tiny }
    answer: a
    explanation: La pourriture fait une tache brune et ferme, qui s'élargit vite.
  - id: q2
    kind: situation
    card: round
    prompt: Une tache brune s'élargit sur une cabosse verte. Que faites-vous ?
    options:
      a: J'attends qu'elle mûrisse.
      b: Je gratte la tache.
      c: Je coupe la cabosse.
    answer: c
    explanation: Coupée tôt, elle n'a pas le temps de contaminer ses voisines.
  - id: q3
    kind: situation
    card: bury
    prompt: Votre panier est plein de cabosses malades. Qu'en faites-vous ?
    options:
      a: Je les enterre hors du champ.
      b: Je les vide sous un arbre.
      c: Je les jette au ruisseau.
    answer: a
    explanation: Sous la terre, loin des cacaoyers, la pluie ne disperse plus la maladie.
  - id: q4
    kind: situation
    card: air
    prompt: En février, de vieilles cabosses noires pendent tout en haut. Que faites-vous ?
    options:
      a: J'attends qu'elles tombent.
      b: Je les laisse jusqu'à la récolte.
      c: Je les décroche.
    answer: c
    explanation: Elles gardent la maladie et la relancent aux premières pluies.
  - id: q5
    kind: situation
    card: air
    prompt: Votre champ reste sombre et humide. Comment freiner la pourriture ?
    options:
      a: J'ajoute des bananiers.
      b: Je taille pour aérer.
      c: Je garde tous les gourmands.
    answer: b
    explanation: Quand l'air passe, les cabosses sèchent vite.
  - id: q6
    kind: recall
    card: spread
    prompt: Quand la pourriture brune avance-t-elle le plus vite ?
    options:
      a: Pendant l'harmattan.
      b: En saison sèche.
      c: Pendant les pluies.
    answer: c
    explanation: Les gouttes de pluie portent la maladie d'une cabosse à l'autre.
  - id: q7
    kind: situation
    card: round
    prompt: Vous venez de couper une cabosse pourrie. Que faites-vous de l'outil ?
    options:
      a: Je récolte aussitôt avec.
      b: Je le nettoie avant de continuer.
      c: Je le range sans le laver.
    answer: b
    explanation: Un outil sale porte la maladie aux cabosses saines.
  - id: q8
    kind: situation
    card: advisor
    safety: true
    prompt: Malgré vos passages, la pourriture continue. Que faites-vous ?
    options:
      a: Je traite avec un insecticide.
      b: J'arrête mes passages.
      c: J'appelle le conseiller.
    answer: c
    explanation: Le conseiller peut indiquer un produit autorisé. Un insecticide ne sert à rien ici.
  - id: q9
    kind: recall
    card: advisor
    safety: true
    prompt: Que fait un fongicide autorisé pour le cacao ?
    options:
      a: Il guérit les cabosses déjà pourries.
      b: Il protège les cabosses saines.
      c: Il tue les insectes.
    answer: b
    explanation: Une cabosse pourrie ne guérit pas. Il faut toujours la retirer.
  - id: q10
    kind: situation
    card: round
    prompt: Quelques toutes petites cabosses jaunissent et se rident. Quelle est la cause habituelle ?
    options:
      a: L'arbre en porte simplement trop.
      b: C'est la pourriture brune.
      c: Elles sont déjà mûres.
    answer: a
    explanation: L'arbre garde seulement les cabosses qu'il peut nourrir.
