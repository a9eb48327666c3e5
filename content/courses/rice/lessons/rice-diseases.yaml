id: rice-diseases
title: Les maladies du riz
fields:
  - lowland
  - irrigated
  - upland
review:
  status: unreviewed
  toConfirm:
    - The symptom drawings, which a plant health specialist should replace with checked photographs. The lesson tells farmers not to diagnose from them.
    - The advice on bacterial blight, for which no source was read.
references:
  - Infonet-Biovision, Rice yellow mottle virus. https://infonet-biovision.org/PlantHealth/MinorPests/rice-yellow-mottle-virus
  - Pacific Pests, Pathogens and Weeds, Rice blast (also gives pesticide advice that must not be copied). https://apps.lucidcentral.org/pppw_v12/text/web_mini/entities/rice_blast_252.htm
  - IRRI Rice Knowledge Bank, Rice yellow mottle virus. http://knowledgebank.irri.org/training/fact-sheets/pest-management/diseases/item/rice-yellow-mottle-virus-fact-sheet
  - Blast (Leaf and Collar), diagnostic key based on the IRRI fact sheet. https://keyserver.lucidcentral.org/key-server/data/0e090d01-0209-460e-810c-0d060708030c/media/Html/Blast_(Leaf_and_Collar).htm
  - Rice Today, Beware of bronzing. https://ricetoday.irri.org/beware-of-bronzing/
  - Sahrawat et al. 2002, rice tolerance of iron toxicity in West Africa. https://ejournals.ph/article.php?id=8522
pictures:
  sick-patch: Un cultivateur photographie un rond de plants jaunes et courts au milieu d'une rizière verte.
  hunger: Une touffe de riz pâle, dont les vieilles feuilles du bas sont uniformément jaunes, sans aucune tache.
  blast: Une feuille de riz aux taches pointues, grises à bord brun, à côté d'un épi vide au cou noirci.
  mottle: Une touffe naine aux jeunes feuilles striées de jaune, à côté d'une grande touffe verte.
  two-leaves: Deux feuilles de riz, l'une à taches rondes brunes cerclées de jaune, l'autre desséchée depuis la pointe le long d'un bord ondulé.
  iron: Du riz aux pointes couleur de rouille dans une eau orangée et luisante, près d'une diguette ouverte pour vider le casier.
  head-spotted: Un épi courbé aux grains couverts de taches brunes.
  head-dark-neck: Un épi aux grains pâles et plats, avec le cou noir.
  head-golden: Un épi courbé aux grains dorés, de couleur unie.
  wrong-remedy: Devant une touffe de riz jaune, un sac d'urée et un pulvérisateur barrés d'une croix, et un conseiller qui examine une feuille, avec une coche.
cards:
  - id: problem
    kind: problem
    picture: sick-patch
    sentences:
      s1: Un coin de votre champ jaunit ou se couvre de taches.
      s2: Est-ce la faim, une maladie, ou le sol ?
      s3: Nos dessins aident à observer, mais seul un conseiller peut confirmer la cause.
  - id: why
    kind: why
    picture: hunger
    sentences:
      s4: Se tromper de remède, c'est perdre son argent, puis ses sacs.
      s34: Une maladie grave peut prendre un sac sur 10, et parfois tous.
      s5: Un riz qui a faim jaunit sans taches, en commençant par les vieilles feuilles.
      s6:
        text: Désherbez-le, puis donnez l'urée prévue.
        safety: true
      s7: Les maladies, elles, touchent le plateau comme le bas-fond et le périmètre irrigué.
  - id: blast
    kind: step
    picture: blast
    sentences:
      s8: La pyriculariose fait des taches pointues, grises au milieu et brunes autour.
      s9: Cette maladie noircit aussi le cou, juste sous l'épi.
      s35: L'épi reste vide, mais bien attaché.
      s10:
        text: Arrêtez l'urée et, en bas-fond, gardez l'eau dans le casier.
        safety: true
      s11: La prochaine fois, semez une variété qui résiste à cette maladie.
  - id: mottle
    kind: step
    picture: mottle
    sentences:
      s12: La panachure jaune fait des traits jaunes sur les jeunes feuilles, et le plant reste petit.
      s13: Aucun produit ne la guérit.
      s14: Arrachez les premiers plants malades.
      s15: Travaillez ce coin en dernier, puis lavez vos outils.
      s16: Après la récolte, détruisez les repousses et changez de variété.
  - id: spots
    kind: step
    picture: two-leaves
    sentences:
      s17: "Des taches rondes et brunes signalent souvent un sol pauvre : prévoyez compost et NPK."
      s18: Des feuilles qui sèchent depuis la pointe, avec un bord ondulé, font penser à un microbe.
      s19:
        text: Réduisez alors l'urée, et évitez de traverser le riz mouillé.
        safety: true
  - id: iron
    kind: step
    picture: iron
    sentences:
      s20: En bas-fond, une eau couleur de rouille, brillante comme l'huile, signale trop de fer.
      s21: Les feuilles prennent une couleur de rouille, depuis la pointe.
      s22: "Aucun traitement n'aide : changez l'eau du casier, si vous pouvez la remplacer."
      s23:
        text: Donnez le NPK prévu, et demandez une variété qui supporte le fer.
        safety: true
  - id: mistake
    kind: mistake
    picture: wrong-remedy
    sentences:
      s24: L'erreur, c'est de donner de l'urée ou un insecticide à tout riz qui jaunit.
      s25: L'urée aggrave certaines maladies, et l'insecticide n'en guérit aucune.
      s36:
        text: Avant tout produit, voyez le conseiller et écoutez la leçon sur les pesticides.
        safety: true
      s26: Pour votre semence, gardez seulement des épis pleins et sans taches.
  - id: recap
    kind: recap
    picture: mottle
    sentences:
      s27: Retenez trois choses.
      s28: Regardez quelles feuilles sont touchées en premier.
      s29: Montrez le plant au conseiller avant d'acheter un produit.
      s30: Semez des grains sains, d'une variété résistante.
  - id: task
    kind: task
    picture: sick-patch
    sentences:
      s31: Cette semaine, photographiez un plant malade à côté d'un plant sain.
      s32: Regardez si le mal commence en haut ou en bas.
      s33: Montrez les photos à votre conseiller.
quiz:
  - id: q1
    kind: situation
    card: why
    prompt: Votre riz jaunit sans taches, en commençant par les vieilles feuilles. Que faites-vous ?
    options:
      a: J'arrache les plants.
      b: J'achète un insecticide.
      c: Je désherbe, puis je donne l'urée prévue.
    answer: c
    explanation: Ce jaune régulier, sur les vieilles feuilles, montre que le riz a faim.
  - id: q2
    kind: situation
    card: blast
    prompt: Vous voyez des taches pointues, grises au milieu. Que faites-vous ?
    options:
      a: J'ajoute de l'urée.
      b: Je mets le casier à sec.
      c: J'arrête l'urée.
    answer: c
    explanation: Ces taches font penser à la pyriculariose, que l'urée aggrave.
  - id: q3
    kind: situation
    card: mottle
    prompt: Un coin du champ a la panachure jaune. Quand le désherbez-vous ?
    options:
      a: En premier.
      b: Après tout le reste.
      c: En même temps que les coins sains.
    answer: b
    explanation: Les mains et les outils portent cette maladie vers les plants sains.
  - id: q4
    kind: situation
    card: mistake
    prompt: Vous choisissez des épis pour votre semence. Lequel gardez-vous ?
    options:
      a:
        text: Cet épi.
        picture: head-spotted
      b:
        text: Cet épi.
        picture: head-dark-neck
      c:
        text: Cet épi.
        picture: head-golden
    answer: c
    explanation: Un épi plein et sans taches donne une semence plus saine.
  - id: q5
    kind: situation
    card: iron
    prompt: L'eau du casier est rouillée, les feuilles aussi, et le canal coule. Que faites-vous ?
    options:
      a: Je traite les feuilles.
      b: Je change l'eau.
      c: Je garde cette eau plus longtemps.
    answer: b
    explanation: Changer l'eau enlève une partie du fer. Aucun traitement n'aide.
  - id: q6
    kind: situation
    card: mottle
    prompt: Le conseiller reconnaît la panachure jaune sur trois touffes. Qu'en faites-vous ?
    options:
      a: Je les repique ailleurs.
      b: Je leur donne de l'urée.
      c: Je les arrache sans attendre.
    answer: c
    explanation: Rien ne guérit ces plants. Les arracher protège leurs voisins.
  - id: q7
    kind: situation
    card: problem
    prompt: Une tache de votre riz ressemble à un dessin de la leçon. Que faites-vous ?
    options:
      a: J'achète un produit.
      b: Je la montre au conseiller.
      c: Je traite comme mon voisin l'a fait.
    answer: b
    explanation: Un dessin aide à observer. Seul le conseiller peut confirmer la cause.
  - id: q8
    kind: recall
    card: spots
    prompt: Que signalent souvent des taches rondes et brunes ?
    options:
      a: Un sol pauvre.
      b: Un riz bientôt mûr.
      c: Des piqûres d'insectes.
    answer: a
    explanation: Ces taches viennent sur un riz mal nourri. Prévoyez compost et NPK.
  - id: q9
    kind: recall
    card: mottle
    prompt: Où commencent les traits de la panachure jaune ?
    options:
      a: Sur les jeunes feuilles.
      b: Sur les grains.
      c: Sur les vieilles feuilles du bas.
    answer: a
    explanation: La panachure commence sur les jeunes feuilles, et la faim sur les vieilles.
  - id: q10
    kind: situation
    card: blast
    prompt: La pyriculariose a abîmé votre champ. Que semez-vous la prochaine fois ?
    options:
      a: Une variété qui résiste à cette maladie.
      b: Les grains de ce champ.
      c: La même variété, plus serrée.
    answer: a
    explanation: Une variété résistante et une semence saine protègent la prochaine récolte.
