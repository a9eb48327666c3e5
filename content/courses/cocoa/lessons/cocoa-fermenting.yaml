id: cocoa-fermenting
title: Bien fermenter
review:
  status: unreviewed
  toConfirm:
    - Six days, with turns after 2 and 4 days.
    - The smallest heap that heats well, given as about 50 kg.
references:
  - MyAgricWorld, Harvesting and fermentation of cocoa. https://www.myagricworld.com/2021/06/13/harvesting-and-fermentation-of-cocoa/
  - "ONCC (Cameroon), Good agricultural practices: cocoa. https://oncc.cm/blog/good-agricultural-practices-cocoa"
  - La Voix du Paysan, Récolte et fermentation du cacao durable. https://www.lavoixdupaysan.net/cameroun-recolte-et-fermentation-du-cacao-durable/
  - An overview of cocoa production in Côte d'Ivoire and Ghana (copy). https://studylib.net/doc/9035792/an-overview-of-cocoa-production-in-côte-d-ivoire-and-ghana
  - Abidjan.net, Les secrets de la qualité. https://news.abidjan.net/articles/379718/les-secrets-de-la-qualite
pictures:
  cut-beans: Trois fèves coupées en long, une brune et fendillée avec une coche, une violette et une grise bien lisse avec des croix.
  value: Deux sacs de même taille, l'un avec une fève brune et une haute pile de pièces, l'autre avec une fève grise et une pile plus basse.
  heap: Un tas de fèves blanches vu en coupe, enveloppé de feuilles de bananier et posé sur des bâtons entre lesquels le jus s'écoule.
  containers: Un panier tapissé de feuilles et une caisse en bois percée, pleins de fèves, portent une coche, à côté d'un sac en plastique et d'un fût en métal marqués d'une croix.
  turning: Une planteuse remue un tas de fèves fumant avec une pelle en bois, et des flèches vont des bords vers le centre.
  knots: Une ficelle à six nœuds numérotés, chacun sous une lune, avec une pelle en bois aux nœuds 2 et 4 et une claie au soleil au nœud 6.
  bean-brown: Une fève sèche coupée en long, brune et fendillée à l'intérieur.
  bean-violet: Une fève sèche coupée en long, violette et serrée à l'intérieur.
  bean-slaty: Une fève sèche coupée en long, grise et lisse à l'intérieur.
  too-soon: Une ficelle à trois nœuds mène à une fève coupée violette avec une croix, au-dessus d'une ficelle à six nœuds qui mène à une fève coupée brune avec une coche.
cards:
  - id: colour
    kind: problem
    picture: cut-beans
    sentences:
      s1: L'acheteur coupe vos fèves sèches pour regarder dedans.
      s2: Une fève grise et lisse n'a pas fermenté.
      s3: Une fève violette n'a pas assez fermenté.
      s4: La bonne fève est brune, avec de petites fentes.
  - id: value
    kind: why
    picture: value
    sentences:
      s5: Fermenter, c'est laisser les fèves chauffer en tas, dans leur pulpe blanche.
      s6: C'est là que commence le goût du chocolat.
      s7: Un sac mal fermenté se vend moins cher, ou se fait refuser.
      s8: Le séchage ne pourra rien réparer.
  - id: heap
    kind: step
    picture: heap
    sentences:
      s9: Commencez dès que les cabosses sont ouvertes, à l'abri du plein soleil.
      s10: Posez des bâtons au sol, puis des feuilles de bananier.
      s11: Percez ces feuilles, pour laisser couler le jus.
      s12: "Versez les fèves en tas : de 90 à 250 kg."
      s41: C'est lourd comme deux à cinq sacs de ciment.
      s13: Couvrez bien avec d'autres feuilles, tenues par des bouts de bois.
  - id: small
    kind: step
    picture: containers
    sentences:
      s14: Un petit tas, de moins de 50 kg, chauffe souvent mal.
      s40: C'est le poids d'un sac de ciment.
      s15: Pour si peu de fèves, prenez un panier garni de feuilles, et couvrez-le bien.
      s16: Pour une grosse récolte, une caisse en bois percée convient aussi.
      s17: Évitez le métal et le plastique fermé.
      s18:
        text: N'utilisez jamais un sac d'engrais.
        safety: true
  - id: turn
    kind: step
    picture: turning
    sentences:
      s19: Après deux jours, ouvrez le tas et remuez avec une pelle en bois.
      s20: Ramenez les fèves du bord vers le centre, puis recouvrez.
      s21: Recommencez deux jours plus tard.
      s22: Le tas doit être chaud et sentir le vinaigre.
      s23: S'il sent le pourri, séchez ces fèves tout de suite, à part.
  - id: days
    kind: step
    picture: knots
    sentences:
      s24: La fermentation dure six jours entiers.
      s25: Par exemple, vous faites le tas le lundi.
      s26: Vous remuez le mercredi, puis le vendredi.
      s27: Le dimanche, vous étalez les fèves pour les sécher.
  - id: hurry
    kind: mistake
    picture: too-soon
    sentences:
      s28: L'erreur, c'est d'arrêter trop tôt parce qu'un acheteur passe.
      s29: Vos fèves resteront violettes.
      s30: N'ajoutez pas non plus de fèves fraîches à un tas commencé.
      s31: Chaque jour où vous ouvrez des cabosses, faites un nouveau tas.
  - id: recap
    kind: recap
    picture: heap
    sentences:
      s32: Retenez trois choses.
      s33: Couvrez le tas et laissez couler le jus.
      s34: Remuez après deux jours, puis après quatre jours.
      s35: Attendez six jours entiers avant de sécher.
  - id: task
    kind: task
    picture: knots
    sentences:
      s36: Pour votre prochain tas, prenez une ficelle.
      s37: Faites un nœud après chaque nuit.
      s38: Remuez au deuxième nœud, puis au quatrième.
      s39: Au sixième nœud, mettez les fèves à sécher.
quiz:
  - id: q1
    kind: situation
    card: colour
    prompt: Vous coupez trois fèves sèches. Laquelle est bien fermentée ?
    options:
      a: { text: Cette fève., picture: bean-violet }
      b: { text: Cette fève., picture: bean-slaty }
      c: { text: Cette fève., picture: bean-brown }
    answer: c
    explanation: Une fève bien fermentée est brune, avec de petites fentes.
  - id: q2
    kind: recall
    card: days
    prompt: Combien de temps dure une bonne fermentation ?
    options:
      a: Trois jours.
      b: Douze jours.
      c: Six jours.
    answer: c
    explanation: Il faut six jours entiers pour obtenir des fèves bien brunes.
  - id: q3
    kind: situation
    card: days
    prompt: Vous faites le tas lundi. Quand le remuez-vous ?
    options:
      a: Mardi seulement.
      b: Samedi et dimanche.
      c: Mercredi et vendredi.
    answer: c
    explanation: On remue après deux jours, puis après quatre, pour que toutes les fèves chauffent.
  - id: q4
    kind: situation
    card: heap
    prompt: Vous posez les feuilles du fond. Que prévoyez-vous pour le jus ?
    options:
      a: Des trous pour qu'il coule.
      b: Un plastique pour le retenir.
      c: Un rebord de terre.
    answer: a
    explanation: Des fèves qui baignent dans leur jus fermentent mal.
  - id: q5
    kind: situation
    card: small
    prompt: Vous avez très peu de fèves. Où les faites-vous fermenter ?
    options:
      a: Dans un sac en plastique.
      b: Dans un panier garni de feuilles.
      c: Dans une bassine en métal.
    answer: b
    explanation: Bien couvert, le panier garde la chaleur et laisse couler le jus.
  - id: q6
    kind: situation
    card: turn
    prompt: Après deux jours, le tas est chaud et sent le vinaigre. Que faites-vous ?
    options:
      a: Je remue et je recouvre.
      b: Je l'arrose d'eau.
      c: Je le fais sécher tout de suite.
    answer: a
    explanation: La chaleur et l'odeur de vinaigre montrent que tout va bien.
  - id: q7
    kind: situation
    card: hurry
    prompt: Un acheteur passe au troisième jour de fermentation. Que faites-vous ?
    options:
      a: Je laisse fermenter.
      b: J'arrête pour sécher.
      c: Je sèche la moitié du tas.
    answer: a
    explanation: Arrêtées trop tôt, les fèves restent violettes et valent moins.
  - id: q8
    kind: situation
    card: hurry
    prompt: Votre tas a deux jours. Vous ouvrez d'autres cabosses. Où vont ces fèves ?
    options:
      a: Au centre du premier tas.
      b: Dans un nouveau tas.
      c: Sur le premier tas.
    answer: b
    explanation: Toutes les fèves d'un tas doivent commencer le même jour.
  - id: q9
    kind: situation
    card: turn
    prompt: Votre tas sent le pourri. Que faites-vous ?
    options:
      a: J'attends deux jours.
      b: Je le sèche aussitôt, à part.
      c: Je le mélange au bon cacao.
    answer: b
    explanation: La fermentation est allée trop loin. Ce cacao gâterait les autres sacs.
  - id: q10
    kind: situation
    card: heap
    prompt: Vous venez d'ouvrir vos cabosses. Quand faites-vous le tas ?
    options:
      a: Demain soir.
      b: Tout de suite.
      c: Après un jour au soleil.
    answer: b
    explanation: La fermentation commence avec des fèves fraîches, dans leur pulpe.
