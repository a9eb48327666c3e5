id: cocoa-swollen-shoot
title: Swollen shoot, gui et vieux champs
review:
  status: unreviewed
  toConfirm:
    - The removal distance round an outbreak, the 10 m barrier and any compensation.
    - Cutting 10 to 30 cm from the mistletoe's attachment.
    - Whether the Ivorian decision points for replanting suit Togo.
    - Half the crop lost in two years, which rests on a weak source.
references:
  - "Ouestaf, Togo: la filière cacao toujours sous la menace du swollen shoot (quotes the CRA-F director; undated, old). https://www.ouestaf.com/togo-la-filiere-cacao-toujours-sous-la-menace-du-swollen-shoot/"
  - Encyclopaedia article, Cacao swollen shoot virus (mirror). http://cryer.org.uk/Cacao_swollen_shoot_virus
  - Assiri et al. (CNRA, STCP-IITA, 2012), Rentabilité économique des techniques de réhabilitation et de replantation des vieux vergers de cacaoyers. http://www.m.elewa.org/JAPS/2012/14.2/Abstract3-assiri.html
  - "Republic of Togo, Swollen shoot: Ewovor l'éradicateur. https://www.republicoftogo.com/toutes-les-rubriques/eco-finance/swollen-shoot-ewovor-l-erradicateur"
  - "Andres et al. (2017), Combatting cocoa swollen shoot virus disease: what do we know? https://orgprints.org/id/eprint/31347/"
  - Abidjan.net, Des planteurs sensibilisés sur le swollen shoot (ANADER advice). https://news.abidjan.net/articles/553297/agnibilekrou-cacao-culture-des-planteurs-sensibilises-sur-le-swollen-shoot
  - Sputnik Afrique, Qu'est-ce que le virus de l'œdème des pousses du cacaoyer ? (2024). https://fr.sputniknews.africa/amp/20240720/quest-ce-que-le-virus-de-ldeme-des-pousses-du-cacaoyer-qui-affecte-lafrique--1067577262.html
  - "CRIG trial, Use of immune crops as barrier in the management of cacao swollen shoot virus disease: long-term assessment. https://discovery.researcher.life/article/use-of-immune-crops-as-barrier-in-the-management-of-cacao-swollen-shoot-virus-disease-cssvd-long-term-assessment/4ca1b80b97c03d9290722f456c9740f6"
  - Survey of mistletoes on cocoa in Kumba, Cameroon (American Journal of Agriculture and Forestry, volume 9). http://agricultureforestry.org/article/10.11648/j.ajaf.20210904.18
  - Identification de caractéristiques agronomiques pour le diagnostic et la prise de décision de régénération des vergers de cacaoyers en Côte d'Ivoire. https://ajol.info/index.php/acsj/article/view/142961
pictures:
  signs: Trois gros plans montrent un gourmand à la tige gonflée, une jeune feuille pâle aux nervures rouges et une petite cabosse ronde sur un tronc.
  decline: Un cacaoyer perd ses feuilles et ses cabosses en trois étapes, avec une loupe sur des cochenilles blanches entourées de fourmis.
  mark: Un planteur noue un ruban sur un cacaoyer au gourmand gonflé devant une conseillère, près d'une hache barrée d'une croix.
  barrier: Vue de dessus, une bande d'orangers marquée 10 m sépare de vieux cacaoyers de jeunes plants en lignes.
  mistletoe: Une touffe de gui à fleurs rouges sur une branche de cacaoyer, avec un trait de coupe en pointillés entre son attache renflée et le tronc.
  old-farm: Une planteuse et un conseiller observent une vieille cacaoyère, envahie d'herbe à gauche, désherbée, taillée et regarnie de jeunes plants à droite.
  leaf-veins: Une jeune feuille de cacaoyer vert pâle, avec des bandes rouges le long des nervures.
  leaf-red: Une jeune feuille de cacaoyer d'un rouge uni.
  leaf-green: Une jeune feuille de cacaoyer d'un vert pâle uni.
  false-cure: Près d'un cacaoyer aux rameaux gonflés, un flacon échangé contre des billets et un sécateur qui coupe un seul rameau portent chacun une croix.
cards:
  - id: signs
    kind: problem
    picture: signs
    sentences:
      s1: Le swollen shoot est une maladie qui fait souvent gonfler les rameaux, les petites branches.
      s2: Les cabosses deviennent petites et rondes, et les feuilles tombent.
      s3: Sur les jeunes feuilles, du rouge suit les nervures, les lignes de la feuille.
      s4: Mais une jeune feuille rouge partout est normale.
  - id: loss
    kind: why
    picture: decline
    sentences:
      s5: En deux ans, la maladie peut vous prendre un sac sur deux.
      s6: Beaucoup d'arbres meurent ensuite.
      s7: De petits insectes blancs, les cochenilles, portent la maladie d'arbre en arbre.
      s8: Un arbre voisin peut être atteint sans le montrer.
  - id: report
    kind: step
    picture: mark
    sentences:
      s9: Si un arbre vous inquiète, attachez-y un ruban, sans l'abattre.
      s10: Prévenez le conseiller et vos voisins.
      s11: N'emportez ailleurs ni rameau ni plant de cet endroit.
      s12: Seul le conseiller confirme la maladie et marque les arbres à arracher.
      s13: Après l'arrachage, empêchez les souches de repousser.
  - id: replant
    kind: step
    picture: barrier
    sentences:
      s14: Pour replanter, demandez des hybrides qui supportent mieux la maladie.
      s15: Laissez au moins 10 m, dix grands pas, entre eux et les anciens cacaoyers.
      s16: "Dans cette bande, plantez des orangers ou des palmiers à huile : ils font barrière."
  - id: mistletoe
    kind: step
    picture: mistletoe
    sentences:
      s17: "Le gui est un autre ennemi : une plante, souvent à fleurs rouges."
      s18: Il s'accroche à une branche et boit sa sève.
      s19: Si vous arrachez seulement ses feuilles, il repousse.
      s20:
        text: Depuis le sol, sans grimper, coupez la branche entre le gui et le tronc.
        safety: true
      s21: Coupez à 20 cm de son attache, soit une main ouverte.
  - id: renew
    kind: step
    picture: old-farm
    sentences:
      s22: Un champ qui produit peu n'est pas toujours perdu.
      s23: Si les arbres sont sains et nombreux, désherbez, taillez et remplissez les vides.
      s38: Sur un vieux tronc sain, une pousse forte du pied peut devenir le nouveau tronc.
      s39: Le conseiller vous montre comment faire.
      s24: S'il reste peu d'arbres, vieux de trente ans ou plus, voyez le conseiller pour replanter.
      s25: Si le champ est sain, replantez morceau par morceau, pour garder un revenu.
  - id: cure
    kind: mistake
    picture: false-cure
    sentences:
      s26: L'erreur, c'est d'acheter un remède contre le swollen shoot.
      s27: Aucun produit ne le guérit.
      s28: "Couper le rameau gonflé ne suffit pas : tout l'arbre est malade."
      s29: Ne gardez pas ses pousses, ne le greffez pas, et ne plantez pas dessous.
  - id: recap
    kind: recap
    picture: signs
    sentences:
      s30: Retenez trois choses.
      s31: Signalez vite le swollen shoot, car aucun produit ne le guérit.
      s32: Coupez le gui avec sa branche.
      s33: Voyez le conseiller avant d'arracher un arbre.
  - id: task
    kind: task
    picture: old-farm
    sentences:
      s34: Cette semaine, marquez les arbres qui vous inquiètent.
      s35: Comptez aussi les cacaoyers vivants dans un carré de vingt grands pas de côté.
      s36: Un champ complet en a environ cinquante.
      s37: Donnez votre nombre au conseiller.
quiz:
  - id: q1
    kind: situation
    card: signs
    prompt: Vous regardez de jeunes feuilles. Laquelle fait penser au swollen shoot ?
    options:
      a: { text: Cette feuille., picture: leaf-red }
      b: { text: Cette feuille., picture: leaf-veins }
      c: { text: Cette feuille., picture: leaf-green }
    answer: b
    explanation: Le rouge qui suit les nervures doit vous alerter. Une jeune feuille rouge partout est normale.
  - id: q2
    kind: situation
    card: report
    prompt: Un de vos cacaoyers a des rameaux gonflés. Que faites-vous ?
    options:
      a: Je le marque et j'appelle le conseiller.
      b: Je l'abats tout de suite.
      c: Je coupe seulement ces rameaux.
    answer: a
    explanation: Seul le conseiller confirme la maladie et marque les arbres à arracher.
  - id: q3
    kind: situation
    card: cure
    prompt: Un vendeur promet de guérir le swollen shoot avec son produit. Que faites-vous ?
    options:
      a: Je garde mon argent.
      b: J'essaie sur un seul arbre.
      c: J'en achète pour tout le champ.
    answer: a
    explanation: Aucun produit ne guérit cette maladie.
  - id: q4
    kind: recall
    card: loss
    prompt: Qui porte le swollen shoot d'un arbre à l'autre ?
    options:
      a: Les oiseaux.
      b: Les cochenilles.
      c: Les gouttes de pluie.
    answer: b
    explanation: Ces petits insectes blancs passent d'un arbre malade à ses voisins.
  - id: q5
    kind: situation
    card: replant
    prompt: Vous replantez après la maladie. Que mettez-vous entre anciens et nouveaux cacaoyers ?
    options:
      a: Des colatiers.
      b: D'autres cacaoyers.
      c: Des orangers.
    answer: c
    explanation: Les orangers et les palmiers à huile font barrière à la maladie.
  - id: q6
    kind: situation
    card: mistletoe
    prompt: Du gui pousse sur une branche. Où coupez-vous ?
    options:
      a: Au bout de la branche.
      b: Au ras des feuilles du gui.
      c: Entre le gui et le tronc.
    answer: c
    explanation: Le gui repousse tant que son attache reste sur l'arbre.
  - id: q7
    kind: situation
    card: renew
    prompt: Vos arbres de quinze ans sont sains et nombreux, mais produisent peu. Que faites-vous ?
    options:
      a: Je replante tout.
      b: Je reprends l'entretien.
      c: J'ouvre un autre champ ailleurs.
    answer: b
    explanation: Désherber, tailler et remplir les vides peut relancer ce champ.
  - id: q8
    kind: situation
    card: report
    prompt: La souche d'un arbre malade fait de nouvelles pousses. Que faites-vous ?
    options:
      a: Je garde la plus belle.
      b: Je les supprime.
      c: Je greffe dessus.
    answer: b
    explanation: Ces pousses portent encore la maladie.
  - id: q9
    kind: situation
    card: report
    prompt: Le conseiller confirme le swollen shoot chez vous. Que faites-vous pour vos voisins ?
    options:
      a: Je les préviens tout de suite.
      b: Je garde le secret.
      c: J'attends qu'ils le voient eux-mêmes.
    answer: a
    explanation: La maladie passe d'un champ à l'autre. Vos voisins doivent vérifier leurs arbres.
  - id: q10
    kind: situation
    card: renew
    prompt: Votre très vieux champ est sain. Le conseiller propose de replanter. Comment faites-vous ?
    options:
      a: Tout d'un coup.
      b: En brûlant d'abord le champ.
      c: Morceau par morceau.
    answer: c
    explanation: Les arbres qui restent vous donnent un revenu en attendant.
