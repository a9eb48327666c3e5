id: cocoa-harvest
title: Récolter et écabosser
review:
  status: unreviewed
  toConfirm:
    - The months of the main and light crops in each zone.
    - Opening pods within 3 days of picking.
references:
  - MyAgricWorld, Harvesting and fermentation of cocoa. https://www.myagricworld.com/2021/06/13/harvesting-and-fermentation-of-cocoa/
  - Selina Wamucii, Togo cocoa beans (trader's page). https://selinawamucii.com/produce/processed/togo-cocoa-beans
  - "ONCC (Cameroon), Good agricultural practices: cocoa. https://oncc.cm/blog/good-agricultural-practices-cocoa"
  - La Voix du Paysan, Récolte et fermentation du cacao durable. https://www.lavoixdupaysan.net/cameroun-recolte-et-fermentation-du-cacao-durable/
pictures:
  inside: Trois cabosses ouvertes montrent une verte aux petites fèves serrées avec une croix, une jaune aux belles fèves blanches avec une coche et une brunie aux fèves germées avec une croix.
  ripe-tree: Une planteuse avec un sécateur et un panier récolte les cabosses jaunes sur le tronc d'un cacaoyer, et laisse les vertes.
  cut: Un sécateur coupe la queue d'une cabosse jaune en laissant un petit bout sur le tronc, près d'une bosse d'écorce qui porte des fleurs.
  club: Un adulte frappe le milieu d'une cabosse jaune avec un gourdin au-dessus d'un panier, à côté d'un coupe-coupe barré d'une croix.
  sorting: Des mains séparent des fèves blanches dans un panier propre coché, à côté du cordon central, de bouts de coque et de fèves noires, marqués d'une croix.
  pulling: Une main arrache une cabosse avec un lambeau d'écorce sous une croix, à côté d'un tronc intact qui refleurit près d'une queue coupée, sous une coche.
  pod-yellow: Une cabosse jaune sur un tronc.
  pod-green: Une cabosse verte sur un tronc.
  pod-red: Une cabosse rouge foncé sur un tronc.
  spoiled-sack: Deux sacs ouverts de même taille, l'un de belles fèves brunes près d'une haute pile de pièces, l'autre mêlé de fèves plates et germées près d'une pile basse.
cards:
  - id: timing
    kind: problem
    picture: inside
    sentences:
      s1: Quand l'argent manque, on a envie de cueillir les cabosses encore vertes.
      s2: Mais leurs fèves fermentent mal et donnent un mauvais cacao.
      s3: Si vous attendez trop, au contraire, les fèves germent dans la cabosse.
  - id: value
    kind: why
    picture: spoiled-sack
    sentences:
      s4: Une cabosse met cinq à six mois pour mûrir.
      s5: Cueillie au mauvais moment, elle gâche tout ce temps de travail.
      s6: Quelques poignées de mauvaises fèves peuvent faire baisser le prix du sac entier.
  - id: ripe
    kind: step
    picture: ripe-tree
    sentences:
      s7: En mûrissant, une cabosse verte devient jaune, et une cabosse rouge devient orange.
      s8: Le rouge seul ne veut donc pas dire mûr.
      s9: La grande récolte va environ d'octobre à mars.
      s10: Passez tous les 10 à 15 jours, sans jamais dépasser trois semaines.
  - id: cut
    kind: step
    picture: cut
    sentences:
      s11: Coupez la queue de la cabosse avec un sécateur, ces gros ciseaux bien aiguisés.
      s12: Laissez un petit bout de queue sur l'arbre.
      s13: Pour les cabosses hautes, prenez une lame au bout d'une perche.
      s14:
        text: Ces outils sont réservés aux adultes.
        safety: true
  - id: open
    kind: step
    picture: club
    sentences:
      s15: Mettez les cabosses malades à part, pour les enterrer hors du champ.
      s16: "Ouvrez les bonnes dans les trois jours : c'est l'écabossage."
      s17: Si une cabosse saine est blessée, ouvrez-la le jour même.
      s18: Frappez le milieu avec un gourdin, un court bâton de bois.
      s19:
        text: Évitez le coupe-coupe, qui blesse les fèves et les mains.
        safety: true
  - id: sort
    kind: step
    picture: sorting
    sentences:
      s20: Sortez les fèves avec les doigts, et décollez-les les unes des autres.
      s21: Enlevez le cordon du milieu et les morceaux de coque.
      s22: Écartez les fèves noires, plates ou germées.
      s23: Mettez les bonnes dans un panier propre, jamais par terre.
      s24: "Ne les lavez pas : leur pulpe blanche sert à la fermentation."
  - id: pulling
    kind: mistake
    picture: pulling
    sentences:
      s25: L'erreur, c'est de tirer ou de tordre la cabosse.
      s26: Elle pousse sur une petite bosse de l'écorce, appelée le coussinet.
      s27: Les prochaines fleurs sortiront de ce même endroit.
      s28: Si vous arrachez ce coussinet, vous perdez les cabosses des saisons suivantes.
  - id: recap
    kind: recap
    picture: ripe-tree
    sentences:
      s29: Retenez trois choses.
      s30: Récoltez souvent, et seulement les cabosses mûres.
      s31: Coupez la queue sans blesser l'arbre.
      s32: Ouvrez au gourdin, dans les trois jours.
  - id: task
    kind: task
    picture: cut
    sentences:
      s33: À votre prochain passage, récoltez vingt arbres.
      s34: "Faites trois tas : les cabosses saines, les blessées et les malades."
      s35: Retournez ensuite voir chaque tronc, et comptez les coussinets abîmés.
quiz:
  - id: q1
    kind: situation
    card: ripe
    prompt: C'est le jour de la récolte. Quelle cabosse coupez-vous ?
    options:
      a: { text: Cette cabosse., picture: pod-green }
      b: { text: Cette cabosse., picture: pod-yellow }
      c: { text: Cette cabosse., picture: pod-red }
    answer: b
    explanation: Mûre, une cabosse verte devient jaune, et une rouge devient orange.
  - id: q2
    kind: recall
    card: ripe
    prompt: Vous venez de récolter. Quand repassez-vous dans ce champ ?
    options:
      a: Dans un mois.
      b: Dans deux semaines.
      c: Dans deux mois.
    answer: b
    explanation: Passez tous les 10 à 15 jours, pour éviter les fèves germées.
  - id: q3
    kind: situation
    card: cut
    prompt: Une cabosse mûre est à portée de main. Comment la cueillez-vous ?
    options:
      a: Je coupe sa queue.
      b: Je la tords doucement.
      c: Je tire d'un coup sec.
    answer: a
    explanation: Tirer ou tordre arrache le coussinet, d'où sortent les prochaines fleurs.
  - id: q4
    kind: situation
    card: timing
    prompt: Un acheteur arrive bientôt. Vos cabosses sont encore vertes. Que faites-vous ?
    options:
      a: Je cueille tout.
      b: Je cueille les plus grosses.
      c: Je les laisse mûrir.
    answer: c
    explanation: Les fèves d'une cabosse verte fermentent mal.
  - id: q5
    kind: situation
    card: open
    safety: true
    prompt: Vous allez ouvrir vos cabosses. Quel outil prenez-vous ?
    options:
      a: Un coupe-coupe.
      b: Un couteau.
      c: Un gourdin en bois.
    answer: c
    explanation: Le gourdin ouvre la coque sans couper les fèves ni les mains.
  - id: q6
    kind: situation
    card: open
    prompt: Vous avez récolté lundi. Quand ouvrez-vous les cabosses ?
    options:
      a: Le lundi suivant.
      b: Après la prochaine récolte.
      c: Jeudi au plus tard.
    answer: c
    explanation: Ouvrez dans les trois jours, avant que les fèves s'abîment.
  - id: q7
    kind: situation
    card: open
    prompt: Une cabosse saine s'est fendue en tombant. Qu'en faites-vous ?
    options:
      a: Je la jette.
      b: Je l'ouvre aujourd'hui.
      c: Je la garde trois jours en tas.
    answer: b
    explanation: Ses fèves sont encore bonnes, mais elles se gâteraient vite.
  - id: q8
    kind: situation
    card: sort
    prompt: Vos fèves fraîches sont couvertes de pulpe blanche. Que faites-vous ?
    options:
      a: Je garde la pulpe.
      b: Je les lave au ruisseau.
      c: Je les frotte avec du sable.
    answer: a
    explanation: La pulpe blanche sert à la fermentation.
  - id: q9
    kind: situation
    card: sort
    prompt: Vous trouvez des fèves noires et des fèves germées. Qu'en faites-vous ?
    options:
      a: Je les écarte des bonnes fèves.
      b: Je les mélange aux autres.
      c: Je les lave pour les garder.
    answer: a
    explanation: Elles feraient baisser le prix du sac entier.
  - id: q10
    kind: recall
    card: pulling
    prompt: Pourquoi protéger la petite bosse où tient la cabosse ?
    options:
      a: Les prochaines fleurs en sortiront.
      b: Elle éloigne les insectes.
      c: Elle donnera une nouvelle branche.
    answer: a
    explanation: C'est le coussinet. Il porte les cabosses des saisons suivantes.
