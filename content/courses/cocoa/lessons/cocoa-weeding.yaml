id: cocoa-weeding
title: Désherber et soigner les jeunes plants
review:
  status: unreviewed
  toConfirm:
    - Four to six weedings a year on young plots, by hand within 50 cm of the stem.
    - Mulch 10 cm thick and 10 cm clear of the stem.
    - A firebreak 5 to 10 m wide.
    - The present legal status of glyphosate.
    - Two seedlings in ten lost over two dry seasons, a Ghanaian figure.
references:
  - "Yara, Cocoa: soils, liming and salinity (fertiliser maker). https://english-master.yara.co.uk/crop-nutrition-master/cocoa/soils-liming-and-salinity"
  - Asare, Afari-Sefa and Muilerman (IITA), Access to improved hybrid seeds in Ghana. https://research.wur.nl/en/publications/access-to-improved-hybrid-seeds-in-ghana-implications-for-establi
  - CAYAT, Nettoyer régulièrement la plantation. https://cayat-ci.com/detail-blog.php?id=10
  - NAADS (Uganda), How to weed and prune cocoa. https://naads.or.ug/how-to-weed-and-prune-cocoa/
  - Réussir, Le Togo s'interdit le glyphosate; Bénin 24 TV, Le Togo interdit l'importation du glyphosate (December 2019). https://www.reussir.fr/lesmarches/le-togo-sinterdit-le-glyphosate
  - "Association du cacaoyer avec le palmier ou le cocotier, systèmes innovants: semis du vivrier (copy). https://123dok.net/article/semis-vivrier-association-cacaoyer-palmier-cocotier-syst%C3%A8mes-innovants.qo5oveek"
  - "Association du cacaoyer avec le palmier ou le cocotier, systèmes innovants: conduite des arbres (copy). https://123dok.net/article/conduite-arbres-association-cacaoyer-palmier-cocotier-syst%C3%A8mes-innovant.qo5oveek"
pictures:
  smothered: Un jeune cacaoyer jauni disparaît sous les herbes et les lianes, à côté d'un plant vigoureux dans un rond propre.
  gaps: Dix places en deux lignes, huit avec un jeune cacaoyer et deux vides marquées d'un piquet, vers lesquelles une planteuse apporte un plant en sachet.
  ring: Une planteuse arrache l'herbe à la main dans un rond marqué 50 cm autour d'un plant, tandis qu'un homme fauche au coupe-coupe loin derrière.
  roots: Le sol en coupe montre les fines racines d'un cacaoyer juste sous la surface, tranchées par une houe marquée d'une croix.
  mulch: Un jeune cacaoyer au centre d'un anneau d'herbes sèches marqué 10 cm d'épaisseur, avec une main posée dans l'espace libre autour de la tige.
  firebreak: Une large bande de terre nue, marquée de 5 à 10 m, sépare un feu de brousse d'une jeune cacaoyère verte.
  mulch-ring: Un jeune cacaoyer entouré d'un anneau de paille, avec un espace libre autour de la tige.
  mulch-heap: Un jeune cacaoyer avec un tas de paille qui monte contre la tige.
  mulch-none: Un jeune cacaoyer sur une terre nue, sans paille.
  intercrop: Des arachides basses entre deux jeunes cacaoyers portent une coche, à côté d'un jeune cacaoyer étouffé par du manioc et une plante grimpante, marqué d'une croix.
cards:
  - id: weeds
    kind: problem
    picture: smothered
    sentences:
      s1: Pendant les pluies, l'herbe pousse plus vite que le jeune cacaoyer.
      s2: Elle lui prend son eau et sa nourriture.
      s3: Affaibli, le plant supporte mal la saison sèche.
  - id: losses
    kind: why
    picture: gaps
    sentences:
      s4: Sur dix plants, environ deux meurent pendant les deux premières saisons sèches.
      s5: Sans remplaçants, cela fera près de deux sacs perdus sur dix.
      s6: Gardez donc des plants en pépinière.
      s7: Remplacez les morts dès les pluies suivantes.
  - id: weed
    kind: step
    picture: ring
    sentences:
      s8: Désherbez au moins trois fois par an, et plus souvent dans un jeune champ.
      s9: Passez avant que l'herbe dépasse les plants.
      s10: Autour de la tige, arrachez l'herbe à la main sur 50 cm, un demi-pas.
      s11: Entre les lignes, fauchez au coupe-coupe et laissez l'herbe au sol.
      s36:
        text: Le coupe-coupe est réservé aux adultes, et reste loin des tiges.
        safety: true
  - id: mulch
    kind: step
    picture: mulch
    sentences:
      s12: Avant la fin des pluies, étalez des herbes sèches autour de chaque plant.
      s13: "C'est le paillage : il garde la terre fraîche."
      s14: Faites une couche de 10 cm, la largeur d'une main.
      s15: Laissez aussi une main de vide entre la paille et la tige.
      s16: Soulevez parfois la paille pour chercher les termites.
  - id: care
    kind: step
    picture: intercrop
    sentences:
      s17: Les deux premières années, cultivez de l'arachide ou du soja entre les lignes.
      s18: Gardez le manioc et les plantes grimpantes loin des cacaoyers.
      s19: Si la tête d'un plant sèche, plusieurs pousses sortent.
      s20: Quand elles sont longues comme la main, gardez seulement la plus forte.
  - id: fire
    kind: step
    picture: firebreak
    sentences:
      s21: Un seul feu de brousse peut détruire tout votre champ.
      s22: "Avant l'harmattan, nettoyez une bande tout autour du champ : c'est le pare-feu."
      s23: Donnez-lui 5 à 10 m de large, soit cinq à dix grands pas.
      s24: Ne laissez aucune herbe sèche sur cette bande.
  - id: hoe
    kind: mistake
    picture: roots
    sentences:
      s25: L'erreur, c'est de piocher ou de faire des buttes près du cacaoyer.
      s26: Ses petites racines courent juste sous la surface, et la houe les coupe.
      s27:
        text: N'utilisez pas d'herbicide dans votre cacaoyère.
        safety: true
      s28:
        text: Le glyphosate, un produit qui tue l'herbe, est interdit au Togo.
        safety: true
  - id: recap
    kind: recap
    picture: ring
    sentences:
      s29: Retenez trois choses.
      s30: Désherbez tôt, et à la main près de la tige.
      s31: Avant la saison sèche, paillez et faites le pare-feu.
      s32: Remplacez chaque plant mort aux pluies suivantes.
  - id: task
    kind: task
    picture: gaps
    sentences:
      s33: Cette semaine, désherbez et paillez vingt plants.
      s34: Mettez un piquet à chaque place vide du champ.
      s35: "Comptez les piquets : c'est le nombre de plants à préparer."
quiz:
  - id: q1
    kind: situation
    card: weed
    prompt: L'herbe pousse contre la tige d'un jeune plant. Comment l'enlevez-vous ?
    options:
      a: Avec le coupe-coupe.
      b: Avec la houe.
      c: À la main.
    answer: c
    explanation: Près du plant, un outil blesse la tige ou les racines.
  - id: q2
    kind: situation
    card: mulch
    prompt: La saison sèche approche. Quel plant est bien préparé ?
    options:
      a: { text: Ce plant., picture: mulch-heap }
      b: { text: Ce plant., picture: mulch-none }
      c: { text: Ce plant., picture: mulch-ring }
    answer: c
    explanation: La paille garde la terre fraîche, sans toucher la tige.
  - id: q3
    kind: recall
    card: weed
    prompt: Combien de fois par an faut-il désherber, au moins ?
    options:
      a: Une fois.
      b: Deux fois.
      c: Trois fois.
    answer: c
    explanation: L'herbe repousse vite et prend l'eau des plants. Un jeune champ demande encore plus de passages.
  - id: q4
    kind: situation
    card: losses
    prompt: En février, vous trouvez dix plants morts. Que faites-vous ?
    options:
      a: Je replante dès demain matin.
      b: Je laisse les vides.
      c: Je replante aux pluies.
    answer: c
    explanation: Un remplaçant a besoin des pluies pour s'enraciner.
  - id: q5
    kind: situation
    card: care
    prompt: Vous voulez cultiver entre vos jeunes cacaoyers. Que choisissez-vous ?
    options:
      a: Du manioc.
      b: De l'arachide.
      c: Du haricot grimpant.
    answer: b
    explanation: L'arachide reste basse et laisse grandir les cacaoyers.
  - id: q6
    kind: situation
    card: fire
    prompt: L'harmattan approche et la brousse sèche. Comment protégez-vous le champ ?
    options:
      a: Je nettoie une large bande autour.
      b: J'entasse l'herbe en bordure.
      c: Je pose une clôture de palmes.
    answer: a
    explanation: Sur une bande propre, le feu ne trouve rien à brûler.
  - id: q7
    kind: situation
    card: care
    prompt: Un plant a perdu sa tête. Trois longues pousses sont sorties. Lesquelles gardez-vous ?
    options:
      a: La plus forte.
      b: Les trois.
      c: Les deux plus basses.
    answer: a
    explanation: La pousse la plus forte devient le nouveau tronc.
  - id: q8
    kind: recall
    card: hoe
    prompt: Où sont la plupart des petites racines du cacaoyer ?
    options:
      a: Très loin dans le sol.
      b: Juste sous la surface.
      c: Au bout de la grande racine.
    answer: b
    explanation: Voilà pourquoi la houe les coupe si facilement.
  - id: q9
    kind: situation
    card: weed
    prompt: L'herbe monte entre vos lignes. Que faites-vous ?
    options:
      a: Je racle tout à la houe.
      b: Je la fauche et je la laisse au sol.
      c: J'attends qu'elle cache les plants.
    answer: b
    explanation: Fauchée tôt, l'herbe couvre la terre sans gêner les plants.
  - id: q10
    kind: situation
    card: hoe
    safety: true
    prompt: Un vendeur vous propose du glyphosate contre l'herbe. Que faites-vous ?
    options:
      a: Je le refuse.
      b: Je l'utilise entre les lignes.
      c: Je l'essaie en bordure.
    answer: a
    explanation: Ce produit est interdit au Togo. Désherbez à la main et au coupe-coupe.
