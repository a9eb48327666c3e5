# The cooperative game. Its crops and weather are in farm.yaml. See docs/games.md.
source: >-
  All terms are estimates: no measured price bonus or input discount was found for Togo.
  Fertiliser is not cheaper, because the subsidised bag has one fixed price (Agritorch 2023).
title: Seul ou ensemble ?
summary: Jouez la même saison seul, puis en coopérative.
notice: Les prix et les avantages sont des exemples. Chaque coopérative a ses propres règles.
picture: { name: games/cooperative, alt: Des producteurs réunis avec leurs sacs de récolte. }

crops: [maize, rice, soybean, cowpea]

terms:
  priceBonusPercent: 10
  savingPercent: 10
  cheaperLines: [seed, tillage, other]
  share: 5000
  dues: 6000
  commissionPercent: 2

aloneStory: Seul, vous achetez au détail et vous acceptez le prix du commerçant qui passe.
duties: Un membre va aux réunions, livre un grain propre et attend son paiement.
verdicts:
  gain: En groupe, on achète moins cher et on vend mieux. Cela a payé bien plus que les cotisations.
  mixed: En suivant toutes les règles du groupe, vous auriez gagné plus.
  loss: Les cotisations ont coûté plus que les avantages reçus. La coopérative paie quand on achète et vend avec elle.
advice: Une coopérative mal gérée peut échouer. Avant d’entrer, demandez à voir ses comptes et qui sont ses acheteurs.

seasons:
  - id: meeting
    areaHa: 1
    story: Votre famille vous confie un champ. Vous le cultivez d’abord sans l’aide de personne.
    question: La coopérative prépare sa commande de semences. La réunion tombe un jour de marché. Que faites-vous ?
    choices:
      - id: attend
        text: Je vais à la réunion.
        hasBonus: true
        hasSaving: true
        outcome: Votre nom est sur la commande du groupe. Vous achetez moins cher et vous vendez mieux.
      - id: skip
        text: Je vais au marché. J’achèterai plus tard.
        hasBonus: true
        hasSaving: false
        outcome: La commande est partie sans vous. Vous vendez avec le groupe, mais vous achetez au prix fort.
  - id: quality
    areaHa: 1.5
    story: Un voisin vous prête de la terre. Votre champ grandit.
    question: L’acheteur de la coopérative veut un grain sec et propre. Le vôtre est encore humide. Que faites-vous ?
    choices:
      - id: deliver
        text: Je livre tout de suite. Humide, il pèse plus lourd.
        hasBonus: false
        hasSaving: true
        outcome: La coopérative refuse vos sacs, car un grain humide moisit. Vous vendez seul, au prix ordinaire.
      - id: dry
        text: Je prends trois jours pour sécher et trier.
        hasBonus: true
        hasSaving: true
        outcome: Vos sacs passent le contrôle. C’est la qualité de tous qui donne le bon prix.
  - id: patience
    areaHa: 2
    story: Vous cultivez maintenant un grand champ. Chaque franc par kilo compte.
    question: La coopérative paiera dans un mois. Un commerçant paie aujourd’hui, au prix ordinaire. Que faites-vous ?
    choices:
      - id: trader
        text: Je vends au commerçant.
        hasBonus: false
        hasSaving: true
        outcome: Vous avez l’argent plus tôt, mais vous perdez le bon prix. Et il manque des sacs au groupe.
      - id: wait
        text: Je livre à la coopérative et j’attends.
        hasBonus: true
        hasSaving: true
        outcome: Le groupe remplit un camion entier. L’argent arrive plus tard, mais il y en a plus.
