common.back:
  fr: Retour
  text: Trɔ yi megbe
  status: draft
common.cancel:
  fr: Annuler
  text: Tasii
  status: draft
common.close:
  fr: Fermer
  text: Tu
  status: draft
common.continue:
  fr: Continuer
  text: Yi edzi
  status: draft
common.delete:
  fr: Supprimer
  text: Tutui
  status: draft
common.edit:
  fr: Modifier
  text: Trɔ asi le eŋu
  status: draft
common.save:
  fr: Enregistrer
  text: Dzrae ɖo
  status: draft
common.retry:
  fr: Réessayer
  text: Gadze agbagba
  status: draft
common.loading:
  fr: Un instant…
  text: Lala vie…
  status: draft
common.offline:
  fr: Hors ligne
  text: Réseau meli o
  status: draft
common.connectionNeeded:
  fr: Connexion nécessaire
  text: Ehiã réseau
  status: draft
common.inFrench:
  fr: Texte en français
  text: Nuŋɔŋlɔa le Fransegbe me
  status: draft
common.draft:
  fr: Traduction à vérifier
  text: Gbegɔmeɖeɖe si me womedzro o
  status: draft
common.help:
  fr: Écouter l’aide
  text: Ɖo to kpekpeɖeŋua
  status: draft
common.stopHelp:
  fr: Arrêter l’aide
  text: Kpekpeɖeŋua netɔ
  status: draft
common.saveFailed:
  fr: Rien n’a été enregistré. Libérez de la place sur le téléphone, puis réessayez.
  text: Womedzra naneke ɖo o. Na teƒe nanɔ kaƒomɔa me, eye nàgadze agbagba.
  status: draft
common.discardTitle:
  fr: Quitter sans enregistrer ?
  text: Èdi be yeadzo evɔ mèdzrae ɖo oa?
  status: draft
common.discardMessage:
  fr: Ce que vous avez écrit sera perdu.
  text: Nu si nèŋlɔ la abu.
  status: draft
common.discard:
  fr: Quitter
  text: Dzo le afi sia
  status: draft
trouble.readTitle:
  fr: Vos données ne s’ouvrent pas
  text: Wò nyatakakawo mele ʋuʋum o
  status: draft
trouble.readMessage:
  fr: Rien n’est effacé. Réessayez. Si cela continue, redémarrez le téléphone.
  text: Wometutu naneke o. Gadze agbagba. Ne egale nenema la, tsi kaƒomɔa eye nàgasii.
  status: draft
trouble.damaged:
  fr: Des données sont abîmées. Reprenez une copie, ou effacez tout.
  text: Nyatakaka aɖewo gblẽ. Gbugbɔ copie aɖe xɔ, alo tutu wo katã.
  status: draft
trouble.unsaved:
  fr: Vos derniers changements ne sont pas enregistrés. Libérez de la place sur le téléphone.
  text: Womedzra wò tɔtrɔ mamlɛawo ɖo o. Na teƒe nanɔ kaƒomɔa me.
  status: draft
trouble.crashTitle:
  fr: Cet écran s’est arrêté
  text: Axa sia dzudzɔ dɔwɔwɔ
  status: draft
trouble.crashMessage:
  fr: Vos données enregistrées sont en sécurité.
  text: Wò nyatakaka siwo nèdzra ɖo la le dedie.
  status: draft
trouble.goHome:
  fr: Aller à l’accueil
  text: Yi aƒeme
  status: draft
trouble.damagedAtLaunch:
  fr: Des données sont abîmées. Nuku peut les effacer et continuer. Vous pourrez ensuite reprendre une copie.
  text: Nyatakaka aɖewo gblẽ. Nuku ate ŋu atutu wo ɖa ayi edzi. Emegbe àte ŋu agbugbɔ copie aɖe axɔ.
  status: draft
trouble.dropDamage:
  fr: Effacer ce qui est abîmé
  text: Tutu nu si gblẽ la ɖa
  status: draft
topics.rice:
  fr: Riz
  text: Mɔlu
  status: draft
topics.cocoa:
  fr: Cacao
  text: Koko
  status: draft
topics.market_gardening:
  fr: Maraîchage
  text: Amagbe ƒe agbledede
  status: draft
welcome.tagline:
  fr: Apprendre, cultiver, gagner.
  text: Srɔ̃ nu, de agble, kpɔ ga.
  status: draft
welcome.chooseLanguage:
  fr: Choisissez votre langue
  text: Tia wò gbegbɔgblɔ
  status: draft
welcome.choosePacks:
  fr: Choisissez vos cours
  text: Tia wò nusɔsrɔ̃wo
  status: draft
welcome.packsHint:
  fr: Téléchargez une fois. Apprenez ensuite sans réseau.
  text: Hee ɖa anyi zi ɖeka. Emegbe srɔ̃ nu réseau manɔmee.
  status: draft
welcome.draftNotice:
  fr: Cette traduction est faite par une machine. Elle peut avoir des erreurs.
  text: Mɔ̃e ɖe gbe sia gɔme. Vodadawo ate ŋu anɔ eme.
  status: draft
packs.title:
  fr: Cours et jeux
  text: Nusɔsrɔ̃wo kple fefewo
  status: draft
packs.download:
  fr: Télécharger
  text: Hee ɖa anyi
  status: draft
packs.update:
  fr: Mettre à jour
  text: Yeyetɔ neɖɔlii
  status: draft
packs.pause:
  fr: Pause
  text: Tɔ vie
  status: draft
packs.resume:
  fr: Reprendre
  text: Gayi edzi
  status: draft
packs.ready:
  fr: Sur le téléphone
  text: Ele kaƒomɔa me
  status: draft
packs.updateAvailable:
  fr: Une nouvelle version existe. Seuls les changements sont téléchargés.
  text: Tata yeye li. Tɔtrɔawo koe woahe ɖa anyi.
  status: draft
packs.progress:
  fr: "{{received}} sur {{total}}"
  text: "{{received}} le {{total}} me"
  status: draft
packs.waiting:
  fr: Cela reprendra quand le réseau reviendra.
  text: Ne réseau gava la, agayi edzi ahee ɖa anyi.
  status: draft
packs.interrupted:
  fr: Le serveur ne répond pas. Ce qui est déjà reçu est gardé.
  text: Serveur la mele nya ŋu ɖom o. Nu si va xoxo la gakpɔtɔ li.
  status: draft
packs.failure.damaged:
  fr: Le fichier reçu est abîmé.
  text: Fael si va la gblẽ.
  status: draft
packs.failure.space:
  fr: Le téléphone est plein. Libérez de la place, puis réessayez.
  text: Kaƒomɔa yɔ. Na teƒe nanɔ eme, eye nàgadze agbagba.
  status: draft
packs.tooNew:
  fr: Mettez Nuku à jour pour avoir cette version.
  text: Tsɔ Nuku yeyetɔ ɖɔli xoxoa be nàkpɔ tata sia.
  status: draft
packs.noSpaceTitle:
  fr: Pas assez de place
  text: Teƒe mesɔ gbɔ o
  status: draft
packs.noSpace:
  fr: Il faut {{needed}} de place libre. Libérez encore {{lacking}}, puis réessayez.
  text: Ehiã teƒe ƒuƒlu {{needed}}. Gaɖe {{lacking}} ɖa, eye nàgadze agbagba.
  status: draft
packs.cancelTitle:
  fr: Supprimer ce qui est déjà reçu ?
  text: Èdi be yeatutu nu si va xoxoa?
  status: draft
packs.deleteTitle:
  fr: Supprimer « {{title}} » du téléphone ?
  text: Èdi be yeatutu « {{title}} » le kaƒomɔa mea?
  status: draft
packs.deleteMessage:
  fr: Vos résultats sont gardés. Il faudra le réseau pour le télécharger de nouveau.
  text: Wò metsonuwo anɔ anyi. Àhiã réseau hafi agahee ɖa anyi.
  status: draft
packs.deleteItemMessage:
  fr: Il faudra le réseau pour le télécharger de nouveau.
  text: Àhiã réseau hafi agahee ɖa anyi.
  status: draft
packs.listOffline:
  fr: Allumez les données mobiles ou le Wi-Fi pour télécharger.
  text: Ʋu données mobiles alo Wi-Fi be nàte ŋu ahe nu ɖa anyi.
  status: draft
packs.listEmpty:
  fr: Il n’y a encore rien à télécharger.
  text: Naneke meli haɖe si nàhe ɖa anyi o.
  status: draft
packs.voice.fr:
  fr: Voix en français
  text: Gbeɖiɖi le Fransegbe me
  status: draft
packs.voice.ee:
  fr: Voix en éwé
  text: Gbeɖiɖi le Eʋegbe me
  status: draft
packs.voice.kbp:
  fr: Voix en kabyè
  text: Gbeɖiɖi le Kabyègbe me
  status: draft
packs.shared:
  fr: Vous avez ce cours dans une autre langue. Seul ce qui manque est téléchargé.
  text: Nusɔsrɔ̃ sia le asiwò le gbegbɔgblɔ bubu me. Nu si susɔ koe woahe ɖa anyi.
  status: draft
packs.repair:
  fr: Réparer
  text: Ɖɔe ɖo
  status: draft
packs.repairMessage:
  fr: Un fichier est peut-être abîmé. Il faut le réseau pour le réparer. Rien n’est effacé.
  text: Ɖewohĩ fael aɖe gblẽ. Ehiã réseau hafi woaɖɔe ɖo. Wometutu naneke o.
  status: draft
home.greeting:
  fr: Bonjour !
  text: Woezɔ̃!
  status: draft
home.greetingName:
  fr: Bonjour, {{name}} !
  text: Woezɔ̃, {{name}}!
  status: draft
home.learn:
  fr: Apprendre
  text: Srɔ̃ nu
  status: draft
home.games:
  fr: Jeux
  text: Fefewo
  status: draft
home.farm:
  fr: Ma ferme
  text: Nye agbledede
  status: draft
home.forum:
  fr: Forum
  text: Forum
  status: draft
home.library:
  fr: Bibliothèque
  text: Agbalẽdzraɖoƒe
  status: draft
home.settings:
  fr: Réglages
  text: Nutiaƒe
  status: draft
home.firstAid:
  fr: Premiers secours
  text: Kpekpeɖeŋu gbãtɔ
  status: draft
learn.lesson:
  fr: Leçon
  text: Nufiafia
  status: draft
learn.lessons:
  fr: Les leçons
  text: Nufiafiawo
  status: draft
learn.start:
  fr: Commencer
  text: Dze egɔme
  status: draft
learn.continueLesson:
  fr: Continuer
  text: Yi edzi
  status: draft
learn.takeQuiz:
  fr: Faire le quiz
  text: Wɔ dodokpɔa
  status: draft
learn.getCourses:
  fr: Télécharger un cours
  text: He nusɔsrɔ̃ ɖa anyi
  status: draft
learn.emptyTitle:
  fr: Pas encore de cours
  text: Nusɔsrɔ̃ aɖeke meli haɖe o
  status: draft
learn.otherLanguage:
  fr: Ce cours n’est pas encore téléchargé dans votre langue.
  text: Mèhe nusɔsrɔ̃ sia ɖa anyi le wò gbegbɔgblɔ me haɖe o.
  status: draft
learn.timely:
  fr: Pour votre champ
  text: Na wò agble
  status: draft
learn.listenToModule:
  fr: Écouter tout le module
  text: Ɖo to akpa sia katã
  status: draft
learn.listened:
  fr: Écoutée
  text: Èɖo toe
  status: draft
learn.passedWith:
  fr: Réussie {{score}}
  text: Èdze edzi {{score}}
  status: draft
learn.passedLessons:
  fr: Leçons réussies
  text: Nufiafia siwo dzi nèdze
  status: draft
learn.taskDone:
  fr: Travail fait
  text: Èwɔ dɔa
  status: draft
learn.markTask:
  fr: J’ai fait ce travail
  text: Mewɔ dɔ sia
  status: draft
learn.cardKind.mistake:
  fr: L’erreur à éviter
  text: Vodada si màwɔ o
  status: draft
learn.cardKind.recap:
  fr: À retenir
  text: Ɖo ŋku edzi
  status: draft
learn.cardKind.task:
  fr: À faire au champ
  text: Wɔe le agble
  status: draft
learn.syntheticVoice:
  fr: Voix de synthèse.
  text: Mɔ̃ ƒe gbeɖiɖi.
  status: draft
learn.unreviewed:
  fr: Aucun agronome n’a encore vérifié cette leçon.
  text: Agronome aɖeke medzro nufiafia sia me haɖe o.
  status: draft
learn.brokenTitle:
  fr: La leçon ne s’ouvre pas
  text: Nufiafia la mele ʋuʋum o
  status: draft
learn.voiceFailed:
  fr: La voix ne marche pas
  text: Gbeɖiɖia mele dɔ wɔm o
  status: draft
player.play:
  fr: Écouter
  text: Ɖo to
  status: draft
player.pause:
  fr: Pause
  text: Tɔ vie
  status: draft
player.backOneSentence:
  fr: Revenir d’une phrase
  text: Trɔ yi nyagbe si do ŋgɔ
  status: draft
player.previousCard:
  fr: Image précédente
  text: Nɔnɔmetata si do ŋgɔ
  status: draft
player.nextCard:
  fr: Image suivante
  text: Nɔnɔmetata si kplɔe ɖo
  status: draft
player.position:
  fr: Position dans la leçon
  text: Afi si nèɖo le nufiafia la me
  status: draft
player.speed:
  fr: "Vitesse de la voix : {{speed}}"
  text: "Gbeɖiɖia ƒe dusisi: {{speed}}"
  status: draft
quiz.title:
  fr: Quiz
  text: Dodokpɔ
  status: draft
quiz.result:
  fr: Résultat
  text: Metsonu
  status: draft
quiz.confirm:
  fr: Valider
  text: Ɖo kpe edzi
  status: draft
quiz.next:
  fr: Suivant
  text: Esi kplɔe ɖo
  status: draft
quiz.replay:
  fr: Écouter encore
  text: Gaɖo to
  status: draft
quiz.right:
  fr: C’est juste !
  text: Ede!
  status: draft
quiz.wrong:
  fr: Ce n’est pas ça.
  text: Mede o.
  status: draft
quiz.rightOption:
  fr: Bonne réponse
  text: Ŋuɖoɖo si de
  status: draft
quiz.wrongOption:
  fr: Mauvaise réponse
  text: Ŋuɖoɖo si mede o
  status: draft
quiz.passed:
  fr: Bravo, c’est réussi !
  text: Èwɔe nyuie, èdze edzi!
  status: draft
quiz.failed:
  fr: Pas encore réussi
  text: Mèdze edzi haɖe o
  status: draft
quiz.passMark:
  fr: Il faut {{score}} pour réussir.
  text: Ele be nàkpɔ {{score}} hafi adze edzi.
  status: draft
quiz.best:
  fr: "Votre meilleur résultat : {{score}}"
  text: "Wò metsonu nyuitɔ: {{score}}"
  status: draft
quiz.retake:
  fr: Refaire le quiz
  text: Gawɔ dodokpɔa
  status: draft
quiz.mistakes:
  fr: À revoir
  text: Nu siwo nàgakpɔ
  status: draft
review.title:
  fr: Révision
  text: Emetoto
  status: draft
review.due_one:
  fr: "{{count}} question"
  text: Biabia {{count}}
  status: draft
review.due_other:
  fr: "{{count}} questions"
  text: Biabia {{count}}
  status: draft
review.left_one:
  fr: Il reste {{count}} question à réviser.
  text: Esusɔ biabia {{count}} si me nàto.
  status: draft
review.left_other:
  fr: Il reste {{count}} questions à réviser.
  text: Esusɔ biabia {{count}} siwo me nàto.
  status: draft
review.toReview:
  fr: À réviser
  text: Nu siwo me nàto
  status: draft
review.done:
  fr: Révision finie
  text: Emetoto la wu enu
  status: draft
review.later:
  fr: Les questions reviendront dans quelques jours.
  text: Biabiawo agava le ŋkeke ʋɛ aɖewo megbe.
  status: draft
completion.title:
  fr: Cours terminé
  text: Nusɔsrɔ̃a wu enu
  status: draft
completion.open:
  fr: Voir ma carte de réussite
  text: Kpɔ nye dzidzedze ƒe agbalẽ
  status: draft
completion.message:
  fr: "Cours « {{course}} » terminé : {{total}} leçons réussies."
  text: "Nusɔsrɔ̃ « {{course}} » wu enu: èdze nufiafia {{total}} dzi."
  status: draft
completion.addName:
  fr: Mettre mon nom
  text: Ŋlɔ nye ŋkɔ
  status: draft
completion.standing:
  fr: Cette carte est un souvenir. Ce n’est pas un diplôme officiel.
  text: Ŋkuɖodzinu koe agbalẽ sia nye. Menye dziɖuɖu ƒe diplôme o.
  status: draft
search.title:
  fr: Chercher
  text: Dii
  status: draft
search.hintTitle:
  fr: Que cherchez-vous ?
  text: Nu ka dim nèle?
  status: draft
search.hintMessage:
  fr: "Écrivez un mot, par exemple : semence."
  text: "Ŋlɔ nya aɖe, le kpɔɖeŋu me: nuku."
  status: draft
search.noneTitle:
  fr: Rien trouvé
  text: Womekpɔ naneke o
  status: draft
search.noneMessage:
  fr: Essayez un autre mot, ou téléchargez un autre cours.
  text: Te nya bubu kpɔ, alo he nusɔsrɔ̃ bubu ɖa anyi.
  status: draft
firstAid.title:
  fr: Accident avec un pesticide ?
  text: Agble atike ƒe afɔku dzɔa?
  status: draft
firstAid.hint:
  fr: Touchez une image pour écouter.
  text: Ka asi nɔnɔmetata aɖe ŋu be nàɖo to.
  status: draft
learners.title:
  fr: Qui apprend ?
  text: Ame kae le nu srɔ̃m?
  status: draft
learners.formTitle:
  fr: Personne
  text: Ame
  status: draft
learners.hint:
  fr: Jusqu’à {{max}} personnes peuvent apprendre sur ce téléphone. Chacune garde ses résultats.
  text: Amewo va se ɖe {{max}} ate ŋu asrɔ̃ nu le kaƒomɔ sia dzi. Ame sia ame ƒe metsonuwo nɔa vovo.
  status: draft
learners.add:
  fr: Ajouter une personne
  text: Tsɔ ame kpee
  status: draft
learners.current:
  fr: C’est moi
  text: Nyee
  status: draft
learners.symbol:
  fr: Votre image
  text: Wò nɔnɔmetata
  status: draft
learners.name:
  fr: Votre nom, si vous voulez
  text: Wò ŋkɔ, ne èlɔ̃
  status: draft
learners.remove:
  fr: Supprimer cette personne
  text: Tutu ame sia
  status: draft
learners.removeTitle:
  fr: Supprimer cette personne ?
  text: Èdi be yeatutu ame sia?
  status: draft
learners.removeMessage:
  fr: Ses résultats, ses révisions et ses jeux seront effacés.
  text: Woatutu eƒe metsonuwo, eƒe emetotowo kple eƒe fefewo ɖa.
  status: draft
learners.symbols.sunny:
  fr: Soleil
  text: Ɣe
  status: draft
learners.symbols.leaf:
  fr: Feuille
  text: Aŋgba
  status: draft
learners.symbols.water:
  fr: Eau
  text: Tsi
  status: draft
learners.symbols.star:
  fr: Étoile
  text: Ɣletivi
  status: draft
learners.symbols.fish:
  fr: Poisson
  text: Tɔmelã
  status: draft
learners.symbols.flower:
  fr: Fleur
  text: Seƒoƒo
  status: draft
learners.symbols.moon:
  fr: Lune
  text: Dzinu
  status: draft
learners.symbols.heart:
  fr: Cœur
  text: Dzi
  status: draft
learners.symbols.bicycle:
  fr: Vélo
  text: Gasɔ̃
  status: draft
learners.symbols.football:
  fr: Ballon
  text: Bɔl
  status: draft
learners.symbols.musical-notes:
  fr: Musique
  text: Hadzidzi
  status: draft
learners.symbols.umbrella:
  fr: Parapluie
  text: Xexi
  status: draft
farm.tabs.crops:
  fr: Cultures
  text: Agblemenukuwo
  status: draft
farm.tabs.sheep:
  fr: Moutons
  text: Alẽwo
  status: draft
farm.tabs.finances:
  fr: Finances
  text: Ganyawo
  status: draft
farm.noMatch:
  fr: Rien ne correspond à ce choix.
  text: Naneke mesɔ kple tiatia sia o.
  status: draft
farm.plots.title:
  fr: Parcelle
  text: Agble
  status: draft
farm.plots.emptyTitle:
  fr: Aucune parcelle
  text: Agble aɖeke meli o
  status: draft
farm.plots.emptyMessage:
  fr: Notez vos champs, puis ce que vous y cultivez.
  text: Ŋlɔ wò agblewo ƒe ŋkɔ ɖi, emegbe nu siwo nèdona ɖe wo me.
  status: draft
farm.plots.addFirst:
  fr: Ajouter la première parcelle
  text: Tsɔ agble gbãtɔ kpee
  status: draft
farm.plots.add:
  fr: Ajouter une parcelle
  text: Tsɔ agble kpee
  status: draft
farm.plots.deleteTitle:
  fr: Supprimer cette parcelle ?
  text: Èdi be yeatutu agble sia?
  status: draft
farm.cycles.title:
  fr: Culture
  text: Agblemenuku
  status: draft
farm.cycles.emptyTitle:
  fr: Aucune culture
  text: Agblemenuku aɖeke meli o
  status: draft
farm.cycles.emptyMessage:
  fr: Notez ce que vous semez sur cette parcelle.
  text: Ŋlɔ nu si nèƒã ɖe agble sia me ƒe ŋkɔ ɖi.
  status: draft
farm.cycles.addFirst:
  fr: Ajouter la première culture
  text: Tsɔ agblemenuku gbãtɔ kpee
  status: draft
farm.cycles.add:
  fr: Ajouter une culture
  text: Tsɔ agblemenuku kpee
  status: draft
farm.cycles.deleteTitle:
  fr: Supprimer cette culture ?
  text: Èdi be yeatutu agblemenuku sia?
  status: draft
farm.cycles.sowing:
  fr: "Semis : {{day}}"
  text: "Nuƒaƒã: {{day}}"
  status: draft
farm.cycles.expected:
  fr: "Récolte prévue : {{day}}"
  text: "Nuŋeŋe si gbɔna: {{day}}"
  status: draft
farm.cycles.yield:
  fr: "Récolte : {{weight}}"
  text: "Nuŋeŋe: {{weight}}"
  status: draft
farm.cycles.spent:
  fr: "Dépenses : {{amount}}"
  text: "Gagbegblẽwo: {{amount}}"
  status: draft
farm.cycles.markSown:
  fr: J’ai semé aujourd’hui
  text: Meƒã nu egbe
  status: draft
farm.activities.title:
  fr: Travail
  text: Dɔ
  status: draft
farm.activities.emptyTitle:
  fr: Aucun travail noté
  text: Mèŋlɔ dɔ aɖeke ɖi o
  status: draft
farm.activities.emptyMessage:
  fr: Notez chaque travail et ce qu’il a coûté.
  text: Ŋlɔ dɔ ɖe sia ɖe kple ga si wòxɔ la ɖi.
  status: draft
farm.activities.addFirst:
  fr: Ajouter le premier travail
  text: Tsɔ dɔ gbãtɔ kpee
  status: draft
farm.activities.add:
  fr: Ajouter un travail
  text: Tsɔ dɔ kpee
  status: draft
farm.activities.deleteTitle:
  fr: Supprimer ce travail ?
  text: Èdi be yeatutu dɔ sia?
  status: draft
farm.sheep.title:
  fr: Animal
  text: Lã
  status: draft
farm.sheep.emptyTitle:
  fr: Aucun animal
  text: Lã aɖeke meli o
  status: draft
farm.sheep.emptyMessage:
  fr: Notez vos moutons pour suivre leurs soins et leur poids.
  text: Ŋlɔ wò alẽwo ɖi be nàlé ŋku ɖe wo dzi kpɔkpɔ kple woƒe kpekpeme ŋu.
  status: draft
farm.sheep.addFirst:
  fr: Ajouter le premier animal
  text: Tsɔ lã gbãtɔ kpee
  status: draft
farm.sheep.add:
  fr: Ajouter un animal
  text: Tsɔ lã kpee
  status: draft
farm.sheep.deleteTitle:
  fr: Supprimer cet animal ?
  text: Èdi be yeatutu lã sia?
  status: draft
farm.sheep.born:
  fr: "Naissance : {{day}}"
  text: "Dzidzi: {{day}}"
  status: draft
farm.sheep.mother:
  fr: "Mère : {{tag}}"
  text: "Dadaa: {{tag}}"
  status: draft
farm.sheep.search:
  fr: Chercher un numéro
  text: Di xexlẽdzesi aɖe
  status: draft
farm.sheep.weightChart:
  fr: Poids
  text: Kpekpeme
  status: draft
farm.sheep.weightSummary:
  fr: "Courbe du poids : {{firstWeight}} le {{firstDay}}, {{lastWeight}} le {{lastDay}}."
  text: "Ale si kpekpemea trɔe: {{firstWeight}} le {{firstDay}} dzi, {{lastWeight}} le {{lastDay}} dzi."
  status: draft
farm.sheep.present_one:
  fr: "{{count}} animal dans le troupeau"
  text: Lã {{count}} le lãha la me
  status: draft
farm.sheep.present_other:
  fr: "{{count}} animaux dans le troupeau"
  text: Lã {{count}} le lãha la me
  status: draft
farm.sheepEvents.title:
  fr: Événement
  text: Nudzɔdzɔ
  status: draft
farm.sheepEvents.emptyTitle:
  fr: Aucun événement
  text: Nudzɔdzɔ aɖeke meli o
  status: draft
farm.sheepEvents.emptyMessage:
  fr: Notez les vaccins, les pesées ou la vente de cet animal.
  text: Ŋlɔ lã sia ƒe abuitikewo, eƒe kpekpeme alo edzadzra ɖi.
  status: draft
farm.sheepEvents.addFirst:
  fr: Ajouter le premier événement
  text: Tsɔ nudzɔdzɔ gbãtɔ kpee
  status: draft
farm.sheepEvents.add:
  fr: Ajouter un événement
  text: Tsɔ nudzɔdzɔ kpee
  status: draft
farm.sheepEvents.deleteTitle:
  fr: Supprimer cet événement ?
  text: Èdi be yeatutu nudzɔdzɔ sia?
  status: draft
farm.transactions.title:
  fr: Opération
  text: Ga ŋuti nuŋlɔɖi
  status: draft
farm.transactions.emptyTitle:
  fr: Aucune opération
  text: Ga ŋuti nuŋlɔɖi aɖeke meli o
  status: draft
farm.transactions.emptyMessage:
  fr: Notez l’argent qui entre et l’argent qui sort.
  text: Ŋlɔ ga si nèkpɔ kple ga si nègblẽ la ɖi.
  status: draft
farm.transactions.addFirst:
  fr: Ajouter la première opération
  text: Tsɔ ga ŋuti nuŋlɔɖi gbãtɔ kpee
  status: draft
farm.transactions.add:
  fr: Ajouter une opération
  text: Tsɔ ga ŋuti nuŋlɔɖi kpee
  status: draft
farm.transactions.deleteTitle:
  fr: Supprimer cette opération ?
  text: Èdi be yeatutu ga ŋuti nuŋlɔɖi sia?
  status: draft
farm.ledger.income:
  fr: Recettes
  text: Gakpɔkpɔwo
  status: draft
farm.ledger.expense:
  fr: Dépenses
  text: Gagbegblẽwo
  status: draft
farm.ledger.net:
  fr: Résultat
  text: Metsonu
  status: draft
farm.ledger.upcoming:
  fr: "Dépenses prévues, pas encore comptées : {{amount}}"
  text: "Gagbegblẽ siwo gbɔna, womexlẽ wo haɖe o: {{amount}}"
  status: draft
farm.ledger.period:
  fr: Période
  text: Ɣeyiɣi
  status: draft
farm.ledger.spans.all:
  fr: Toutes dates
  text: Ŋkekeawo katã
  status: draft
farm.ledger.spans.month:
  fr: Un mois
  text: Ɣleti ɖeka
  status: draft
farm.ledger.spans.year:
  fr: Une année
  text: Ƒe ɖeka
  status: draft
farm.ledger.spans.dates:
  fr: Entre deux dates
  text: Le ŋkeke eve dome
  status: draft
farm.ledger.anyCategory:
  fr: Tout
  text: Wo katã
  status: draft
farm.ledger.earlier:
  fr: Période précédente
  text: Ɣeyiɣi si do ŋgɔ
  status: draft
farm.ledger.later:
  fr: Période suivante
  text: Ɣeyiɣi si kplɔe ɖo
  status: draft
farm.ledger.from:
  fr: Premier jour
  text: Ŋkeke gbãtɔ
  status: draft
farm.ledger.to:
  fr: Dernier jour
  text: Ŋkeke mamlɛtɔ
  status: draft
farm.ledger.chart:
  fr: Graphique des recettes et des dépenses par mois, entre {{first}} et {{last}}
  text: Ɣleti sia ɣleti ƒe gakpɔkpɔ kple gagbegblẽ ƒe nɔnɔmetata, tso {{first}} va se ɖe {{last}}
  status: draft
farm.ledger.figures:
  fr: Chiffres par mois
  text: Ɣleti sia ɣleti ƒe xexlẽmewo
  status: draft
farm.ledger.source.activity:
  fr: Parcelle {{label}}
  text: Agble {{label}}
  status: draft
farm.ledger.source.sheep_event:
  fr: Animal {{label}}
  text: Lã {{label}}
  status: draft
farm.months.m01:
  fr: janvier {{year}}
  text: dzove (janvier) {{year}}
  status: draft
farm.months.m02:
  fr: février {{year}}
  text: dzodze (février) {{year}}
  status: draft
farm.months.m03:
  fr: mars {{year}}
  text: tedoxe (mars) {{year}}
  status: draft
farm.months.m04:
  fr: avril {{year}}
  text: afɔfĩe (avril) {{year}}
  status: draft
farm.months.m05:
  fr: mai {{year}}
  text: dame (mai) {{year}}
  status: draft
farm.months.m06:
  fr: juin {{year}}
  text: masa (juin) {{year}}
  status: draft
farm.months.m07:
  fr: juillet {{year}}
  text: siamlɔm (juillet) {{year}}
  status: draft
farm.months.m08:
  fr: août {{year}}
  text: deasiamime (août) {{year}}
  status: draft
farm.months.m09:
  fr: septembre {{year}}
  text: anyɔnyɔ (septembre) {{year}}
  status: draft
farm.months.m10:
  fr: octobre {{year}}
  text: kele (octobre) {{year}}
  status: draft
farm.months.m11:
  fr: novembre {{year}}
  text: adeɛmekpɔxe (novembre) {{year}}
  status: draft
farm.months.m12:
  fr: décembre {{year}}
  text: dzome (décembre) {{year}}
  status: draft
farm.words.rice:
  fr: Riz
  text: Mɔlu
  status: draft
farm.words.cocoa:
  fr: Cacao
  text: Koko
  status: draft
farm.words.maize:
  fr: Maïs
  text: Bli
  status: draft
farm.words.tomato:
  fr: Tomate
  text: Timati
  status: draft
farm.words.chilli:
  fr: Piment
  text: Atadi
  status: draft
farm.words.onion:
  fr: Oignon
  text: Sabala
  status: draft
farm.words.okra:
  fr: Gombo
  text: Gombo
  status: draft
farm.words.cassava:
  fr: Manioc
  text: Agbeli
  status: draft
farm.words.yam:
  fr: Igname
  text: Te
  status: draft
farm.words.soya:
  fr: Soja
  text: Soja
  status: draft
farm.words.planned:
  fr: Prévu
  text: Woɖoe ɖi
  status: draft
farm.words.growing:
  fr: En cours
  text: Ele edzi yim
  status: draft
farm.words.harvested:
  fr: Récolté
  text: Woxae
  status: draft
farm.words.abandoned:
  fr: Abandonné
  text: Wogblẽe ɖi
  status: draft
farm.words.done:
  fr: Déjà fait
  text: Wowɔe xoxo
  status: draft
farm.words.ploughing:
  fr: Labour
  text: Anyigba ŋɔŋlɔ
  status: draft
farm.words.sowing:
  fr: Semis
  text: Nuƒaƒã
  status: draft
farm.words.weeding:
  fr: Sarclage
  text: Gbeŋɔŋlɔ
  status: draft
farm.words.fertilising:
  fr: Engrais
  text: Aɖu
  status: draft
farm.words.treatment:
  fr: Traitement
  text: Atikewɔwɔ
  status: draft
farm.words.harvest:
  fr: Récolte
  text: Nuŋeŋe
  status: draft
farm.words.other:
  fr: Autre
  text: Bubu
  status: draft
farm.words.F:
  fr: Femelle
  text: Asi
  status: draft
farm.words.M:
  fr: Mâle
  text: Atsu
  status: draft
farm.words.active:
  fr: Présent
  text: Eli
  status: draft
farm.words.sold:
  fr: Vendu
  text: Wodzrae
  status: draft
farm.words.dead:
  fr: Mort
  text: Eku
  status: draft
farm.words.birth:
  fr: Naissance
  text: Dzidzi
  status: draft
farm.words.vaccination:
  fr: Vaccin
  text: Abuitike
  status: draft
farm.words.deworming:
  fr: Vermifuge
  text: Atike si wua ŋɔviwo
  status: draft
farm.words.weighing:
  fr: Pesée
  text: Kpekpeme dada
  status: draft
farm.words.sale:
  fr: Vente
  text: Nudzadzra
  status: draft
farm.words.death:
  fr: Décès
  text: Ku
  status: draft
farm.words.note:
  fr: Note
  text: Ŋkuɖodzinya
  status: draft
farm.words.income:
  fr: Recette
  text: Gakpɔkpɔ
  status: draft
farm.words.expense:
  fr: Dépense
  text: Gagbegblẽ
  status: draft
farm.words.crop_sale:
  fr: Vente de récolte
  text: Agblemenuku dzadzra
  status: draft
farm.words.sheep_sale:
  fr: Vente de mouton
  text: Alẽ dzadzra
  status: draft
farm.words.support:
  fr: Aide ou don
  text: Kpekpeɖeŋu alo nunana
  status: draft
farm.words.labour:
  fr: Ouvriers
  text: Dɔwɔlawo
  status: draft
farm.words.transport:
  fr: Transport
  text: Agbatsɔtsɔ
  status: draft
farm.words.tools:
  fr: Outils
  text: Dɔwɔnuwo
  status: draft
farm.words.animal_purchase:
  fr: Achat d’animal
  text: Lã ƒeƒle
  status: draft
farm.words.animal_care:
  fr: Soins et aliments
  text: Dzikpɔkpɔ kple nuɖuɖu
  status: draft
farm.fields.name:
  fr: Nom de la parcelle
  text: Agblea ƒe ŋkɔ
  status: draft
farm.fields.areaHa:
  fr: Surface en hectares
  text: Lolome le hectare me
  status: draft
farm.fields.notes:
  fr: Note
  text: Ŋkuɖodzinya
  status: draft
farm.fields.crop:
  fr: Que cultivez-vous ?
  text: Agblemenuku kae?
  status: draft
farm.fields.otherCrop:
  fr: Nom de la culture
  text: Agblemenukua ƒe ŋkɔ
  status: draft
farm.fields.status:
  fr: État de la culture
  text: Agblemenukua ƒe nɔnɔme
  status: draft
farm.fields.sowingDate:
  fr: Date du semis
  text: Ŋkeke si dzi woƒãe
  status: draft
farm.fields.expectedHarvestDate:
  fr: Récolte prévue
  text: Nuŋeŋe si gbɔna
  status: draft
farm.fields.activityType:
  fr: Quel travail ?
  text: Dɔ kae?
  status: draft
farm.fields.isPlanned:
  fr: Fait ou prévu ?
  text: Wowɔe alo woɖoe ɖia?
  status: draft
farm.fields.date:
  fr: Date
  text: Ŋkeke
  status: draft
farm.fields.costFcfa:
  fr: Coût en francs
  text: Asixɔxɔ le franc me
  status: draft
farm.fields.quantity:
  fr: Quantité
  text: Agbɔsɔsɔ
  status: draft
farm.fields.harvestKg:
  fr: Récolte en kilos
  text: Nuŋeŋe le kilo me
  status: draft
farm.fields.unit:
  fr: Unité
  text: Dzidzenu
  status: draft
farm.fields.tag:
  fr: Numéro ou nom
  text: Xexlẽdzesi alo ŋkɔ
  status: draft
farm.fields.newTag:
  fr: Nouveau numéro
  text: Xexlẽdzesi yeye
  status: draft
farm.fields.sex:
  fr: Sexe
  text: Atsu alo asi
  status: draft
farm.fields.birthDate:
  fr: Date de naissance
  text: Ŋkeke si dzi wodzii
  status: draft
farm.fields.motherId:
  fr: Mère
  text: Dadaa
  status: draft
farm.fields.eventType:
  fr: Que s’est-il passé ?
  text: Nu kae dzɔ?
  status: draft
farm.fields.noteType:
  fr: Que voulez-vous noter ?
  text: Nu ka nèdi be yeaŋlɔ ɖi?
  status: draft
farm.fields.weightKg:
  fr: Poids en kilos
  text: Kpekpeme le kilo me
  status: draft
farm.fields.price:
  fr: Prix de vente en francs
  text: Nudzadzra ƒe asi le franc me
  status: draft
farm.fields.kind:
  fr: Recette ou dépense ?
  text: Gakpɔkpɔ alo gagbegblẽa?
  status: draft
farm.fields.amountFcfa:
  fr: Montant en francs
  text: Ga home le franc me
  status: draft
farm.fields.category:
  fr: Catégorie
  text: Hatsotso
  status: draft
farm.fields.label:
  fr: Détail
  text: Numeɖeɖe
  status: draft
farm.hints.areaHa:
  fr: Un quart d’hectare s’écrit 0,25.
  text: Hectare ƒe kuata nye 0,25.
  status: draft
farm.hints.costFcfa:
  fr: Ce coût s’ajoute tout seul à vos dépenses.
  text: Asixɔxɔ sia kpena ɖe wò gagbegblẽwo ŋu le eɖokui si.
  status: draft
farm.hints.price:
  fr: Ce prix s’ajoute tout seul à vos recettes.
  text: Ga sia kpena ɖe wò gakpɔkpɔwo ŋu le eɖokui si.
  status: draft
farm.hints.unit:
  fr: "Par exemple : kg, sacs, jours."
  text: "Le kpɔɖeŋu me: kg, kotoku, ŋkeke."
  status: draft
farm.hints.newTag:
  fr: Un autre animal porte maintenant son numéro. Donnez-lui un nouveau numéro.
  text: Eƒe xexlẽdzesi le lã bubu ŋu fifia. Tsɔ xexlẽdzesi yeye nɛ.
  status: draft
farm.hints.noteType:
  fr: Un animal vendu ou mort ne reçoit plus que des notes.
  text: Ne wodzra lã aɖe alo eku la, ŋkuɖodzinya koe nàte ŋu aŋlɔ ɖe eŋu.
  status: draft
farm.form.notSaved:
  fr: Pas enregistré
  text: Womedzrae ɖo o
  status: draft
farm.form.optional:
  fr: "{{label}} (facultatif)"
  text: "{{label}} (ne èlɔ̃)"
  status: draft
farm.form.chooseDay:
  fr: Choisir un jour
  text: Tia ŋkeke
  status: draft
farm.form.confirmDay:
  fr: Choisir
  text: Tia
  status: draft
farm.form.clearDay:
  fr: Enlever la date
  text: Ɖe ŋkekea ɖa
  status: draft
farm.form.noMother:
  fr: Inconnue
  text: Womenyae o
  status: draft
farm.deletion.final:
  fr: Vous ne pourrez pas revenir en arrière.
  text: Ne ètutui la, màgate ŋu akpɔe ake o.
  status: draft
farm.deletion.losses:
  fr: "Ceci sera supprimé pour toujours :"
  text: "Woatutu nu siawo tegbee:"
  status: draft
farm.deletion.income:
  fr: "{{amount}} de recettes"
  text: Gakpɔkpɔ {{amount}}
  status: draft
farm.deletion.expense:
  fr: "{{amount}} de dépenses"
  text: Gagbegblẽ {{amount}}
  status: draft
farm.deletion.returns:
  fr: L’animal revient dans le troupeau.
  text: Lã la atrɔ ava lãha la me.
  status: draft
farm.problems.missing:
  fr: Il manque cette réponse.
  text: Mèɖo esia ŋu o.
  status: draft
farm.problems.notChosen:
  fr: Touchez une des réponses.
  text: Ka asi ŋuɖoɖoawo dometɔ ɖeka ŋu.
  status: draft
farm.problems.tooLong:
  fr: Ce texte est trop long.
  text: Nuŋɔŋlɔ sia didi akpa.
  status: draft
farm.problems.notDay:
  fr: Choisissez un jour du calendrier.
  text: Tia ŋkeke aɖe le calendrier la me.
  status: draft
farm.problems.future:
  fr: Ce jour n’est pas encore arrivé.
  text: Ŋkeke sia meɖo haɖe o.
  status: draft
farm.problems.notPositive:
  fr: Écrivez un nombre plus grand que 0.
  text: Ŋlɔ xexlẽme si lolo wu 0.
  status: draft
farm.problems.notWhole:
  fr: Le franc n’a pas de centimes. Écrivez un nombre entier, comme 1 500.
  text: Centime mele franc ŋu o. Ŋlɔ xexlẽme blibo, abe 1 500 ene.
  status: draft
farm.problems.notFrancs:
  fr: Écrivez le montant en chiffres, comme 15 000.
  text: Tsɔ xexlẽdzesiwo ŋlɔ ga home la, abe 15 000 ene.
  status: draft
farm.problems.notNumber:
  fr: Écrivez un nombre, comme 12 ou 2,5.
  text: Ŋlɔ xexlẽme aɖe, abe 12 alo 2,5 ene.
  status: draft
farm.problems.ambiguous:
  fr: Ce nombre peut se lire de deux façons. Écrivez 1500 pour mille cinq cents, ou 1,5 pour un et demi.
  text: Woate ŋu axlẽ xexlẽme sia le mɔ eve nu. Ŋlɔ 1500 na akpe ɖeka alafa atɔ̃, alo 1,5 na ɖeka kple afã.
  status: draft
farm.problems.tooPrecise:
  fr: Gardez au plus 4 chiffres après la virgule.
  text: Mègaŋlɔ xexlẽdzesi wòawu 4 le virgule megbe o.
  status: draft
farm.problems.tooLarge.amountFcfa:
  fr: Le maximum est {{amountFcfa}} F.
  text: Mele be wòawu {{amountFcfa}} F o.
  status: draft
farm.problems.tooLarge.areaHa:
  fr: Le maximum est {{areaHa}} ha.
  text: Mele be wòawu {{areaHa}} ha o.
  status: draft
farm.problems.tooLarge.weightKg:
  fr: Le maximum est {{weightKg}} kg.
  text: Mele be wòawu {{weightKg}} kg o.
  status: draft
farm.problems.tooLarge.quantity:
  fr: Le maximum est {{quantity}}.
  text: Mele be wòawu {{quantity}} o.
  status: draft
farm.problems.tagTaken:
  fr: Un animal du troupeau porte déjà ce numéro.
  text: Xexlẽdzesi sia le lã aɖe ŋu le lãha la me xoxo.
  status: draft
farm.problems.hasLambs:
  fr: Cet animal est noté comme la mère d’un autre.
  text: Le agbalẽa me la, lã sia nye lã bubu dada.
  status: draft
farm.problems.notMother:
  fr: Cet animal ne peut pas être sa mère.
  text: Lã sia mate ŋu anye dadaa o.
  status: draft
farm.problems.beforeMother:
  fr: Ce jour est avant la naissance de sa mère.
  text: Ŋkeke sia do ŋgɔ na ŋkeke si dzi wodzi dadaa.
  status: draft
farm.problems.afterEvents:
  fr: Cet animal a déjà un événement ou un petit avant ce jour.
  text: Nudzɔdzɔ alo vi aɖe le lã sia si xoxo do ŋgɔ na ŋkeke sia.
  status: draft
farm.problems.beforeBirth:
  fr: Ce jour est avant la naissance de l’animal.
  text: Ŋkeke sia do ŋgɔ na ŋkeke si dzi wodzi lã la.
  status: draft
farm.problems.beforeEvents:
  fr: Cet animal a déjà un événement après ce jour.
  text: Nudzɔdzɔ aɖe le lã sia si xoxo le ŋkeke sia megbe.
  status: draft
farm.problems.afterExit:
  fr: Cet animal est vendu ou mort avant ce jour.
  text: Wodzra lã sia alo eku do ŋgɔ na ŋkeke sia.
  status: draft
farm.problems.notesOnly:
  fr: Cet animal est vendu ou mort. Choisissez « Note ».
  text: Wodzra lã sia alo eku. Tia « Ŋkuɖodzinya ».
  status: draft
farm.problems.beforeSowing:
  fr: La récolte ne peut pas être avant le semis.
  text: Nuŋeŋe mate ŋu ado ŋgɔ na nuƒaƒã o.
  status: draft
farm.problems.afterHarvest:
  fr: Une récolte est déjà notée avant ce jour.
  text: Èŋlɔ nuŋeŋe aɖe si do ŋgɔ na ŋkeke sia ɖi xoxo.
  status: draft
farm.problems.linked:
  fr: Modifiez le travail ou l’événement d’où vient cette opération.
  text: Trɔ asi le dɔ alo nudzɔdzɔ si me ga ŋuti nuŋlɔɖi sia tso la ŋu.
  status: draft
farm.problems.farmFull:
  fr: Il n’y a plus de place dans « Ma ferme » ({{records}} lignes). Faites une sauvegarde, puis supprimez d’anciennes cultures.
  text: « Nye agbledede » yɔ (fli {{records}}). Dzra copie ɖo, emegbe nàtutu agblemenuku xoxo aɖewo.
  status: draft
farm.problems.overPlot:
  fr: La parcelle est plus petite. Corrigez cette surface, ou celle de la parcelle.
  text: Agblea le sue wu esia. Ɖɔ lolome sia alo agblea ƒe lolome ɖo.
  status: draft
farm.problems.underCycle:
  fr: Une culture de cette parcelle est plus grande. Corrigez d’abord sa surface.
  text: Agblemenuku aɖe si le agble sia me la xɔ teƒe wu esia. Ɖɔ eƒe lolome ɖo gbã.
  status: draft
contents.plots_one:
  fr: "{{count}} parcelle"
  text: Agble {{count}}
  status: draft
contents.plots_other:
  fr: "{{count}} parcelles"
  text: Agble {{count}}
  status: draft
contents.cycles_one:
  fr: "{{count}} culture"
  text: Agblemenuku {{count}}
  status: draft
contents.cycles_other:
  fr: "{{count}} cultures"
  text: Agblemenuku {{count}}
  status: draft
contents.activities_one:
  fr: "{{count}} travail"
  text: Dɔ {{count}}
  status: draft
contents.activities_other:
  fr: "{{count}} travaux"
  text: Dɔ {{count}}
  status: draft
contents.sheep_one:
  fr: "{{count}} animal"
  text: Lã {{count}}
  status: draft
contents.sheep_other:
  fr: "{{count}} animaux"
  text: Lã {{count}}
  status: draft
contents.sheepEvents_one:
  fr: "{{count}} événement"
  text: Nudzɔdzɔ {{count}}
  status: draft
contents.sheepEvents_other:
  fr: "{{count}} événements"
  text: Nudzɔdzɔ {{count}}
  status: draft
contents.transactions_one:
  fr: "{{count}} opération"
  text: Ga ŋuti nuŋlɔɖi {{count}}
  status: draft
contents.transactions_other:
  fr: "{{count}} opérations"
  text: Ga ŋuti nuŋlɔɖi {{count}}
  status: draft
contents.learners_one:
  fr: "{{count}} personne"
  text: Ame {{count}}
  status: draft
contents.learners_other:
  fr: "{{count}} personnes"
  text: Ame {{count}}
  status: draft
contents.lessons_one:
  fr: "{{count}} leçon suivie"
  text: Nufiafia {{count}} si wosrɔ̃
  status: draft
contents.lessons_other:
  fr: "{{count}} leçons suivies"
  text: Nufiafia {{count}} siwo wosrɔ̃
  status: draft
contents.saves_one:
  fr: "{{count}} partie de jeu"
  text: Fefe {{count}} si wodzra ɖo
  status: draft
contents.saves_other:
  fr: "{{count}} parties de jeu"
  text: Fefe {{count}} siwo wodzra ɖo
  status: draft
settings.language:
  fr: Langue
  text: Gbegbɔgblɔ
  status: draft
settings.draft:
  fr: Une machine a fait cette traduction. Aucune personne qui parle la langue ne l’a encore vérifiée.
  text: Mɔ̃e ɖe gbe sia gɔme. Ame aɖeke si doa gbe sia la medzro eme haɖe o.
  status: draft
settings.erase:
  fr: Effacer les données de ma ferme
  text: Tutu nye agbledede ŋuti nyatakakawo ɖa
  status: draft
settings.rows.PackList.title:
  fr: Cours et jeux
  text: Nusɔsrɔ̃wo kple fefewo
  status: draft
settings.rows.PackList.hint:
  fr: Télécharger, mettre à jour ou supprimer.
  text: He wo ɖa anyi, tsɔ yeyetɔ ɖɔli wo alo tutu wo.
  status: draft
settings.rows.Backup.title:
  fr: Sauvegarde
  text: Copie dzadzraɖo
  status: draft
settings.rows.Backup.hint:
  fr: Garder une copie de vos données, ou la reprendre.
  text: Dzra wò nyatakakawo ƒe copie ɖo, alo gbugbɔe xɔ.
  status: draft
settings.rows.Learners.title:
  fr: Qui apprend ?
  text: Ame kae le nu srɔ̃m?
  status: draft
settings.rows.Learners.hint:
  fr: Chaque personne garde ses leçons et ses résultats.
  text: Ame sia ame ƒe nufiafiawo kple metsonuwo nɔa vovo.
  status: draft
settings.rows.ForumAccount.title:
  fr: Mon compte
  text: Nye akɔnta
  status: draft
settings.rows.ForumAccount.hint:
  fr: Se connecter au forum, se déconnecter, voir son code.
  text: Ge ɖe forum me, do le eme, kpɔ wò code.
  status: draft
settings.rows.About.title:
  fr: À propos
  text: Eŋunya
  status: draft
settings.rows.About.hint:
  fr: Vie privée, sources et version.
  text: Ame ŋu nyatakaka, dzɔtsoƒewo kple tata.
  status: draft
settings.storage.title:
  fr: Place utilisée
  text: Teƒe si wozã
  status: draft
settings.storage.packs:
  fr: Cours, jeux et vidéos
  text: Nusɔsrɔ̃wo, fefewo kple videowo
  status: draft
settings.storage.personal:
  fr: Vos données
  text: Wò nyatakakawo
  status: draft
settings.storage.free:
  fr: Place libre
  text: Teƒe ƒuƒlu
  status: draft
settings.storage.failed:
  fr: La place n’a pas pu être mesurée.
  text: Womete ŋu dzidze teƒea o.
  status: draft
settings.updates_one:
  fr: "{{count}} mise à jour"
  text: Yeyetɔ {{count}}
  status: draft
settings.updates_other:
  fr: "{{count}} mises à jour"
  text: Yeyetɔ {{count}}
  status: draft
backup.title:
  fr: Sauvegarde
  text: Copie dzadzraɖo
  status: draft
backup.exportTitle:
  fr: Garder une copie
  text: Dzra copie ɖo
  status: draft
backup.exportMessage:
  fr: "Le fichier contient votre ferme, les leçons suivies et les jeux. Mettez-le hors du téléphone, en lieu sûr : toute personne qui l’a peut le lire."
  text: "Wò agbledede, nufiafia siwo wosrɔ̃ kple fefeawo le fael la me. Dzrae ɖo ɖe teƒe si le dedie, menye ɖe kaƒomɔa me o: ame sia ame si ƒe asi su edzi la ate ŋu axlẽe."
  status: draft
backup.save:
  fr: Enregistrer dans un dossier
  text: Dzrae ɖo ɖe dossier me
  status: draft
backup.share:
  fr: Envoyer le fichier
  text: Ɖo fael la ɖa
  status: draft
backup.saved:
  fr: Copie enregistrée
  text: Wodzra copie la ɖo
  status: draft
backup.failed:
  fr: La copie n’a pas été faite. Libérez de la place ou choisissez un autre dossier.
  text: Womewɔ copie la o. Na teƒe nanɔ kaƒomɔa me alo tia dossier bubu.
  status: draft
backup.damaged:
  fr: Des données sont abîmées. Nuku ne peut pas en faire une copie.
  text: Nyatakaka aɖewo gblẽ. Nuku mate ŋu awɔ woƒe copie o.
  status: draft
backup.restoreTitle:
  fr: Reprendre une copie
  text: Gbugbɔ copie xɔ
  status: draft
backup.restoreMessage:
  fr: Vous verrez ce qu’elle contient avant de décider.
  text: Àkpɔ nu siwo le eme hafi atso nya me.
  status: draft
backup.pick:
  fr: Choisir un fichier
  text: Tia fael
  status: draft
backup.confirmTitle:
  fr: Reprendre cette copie ?
  text: Èdi be yeagbugbɔ copie sia axɔa?
  status: draft
backup.holds:
  fr: "La copie du {{instant}} contient :"
  text: "Nu siawoe le copie si wowɔ le {{instant}} me:"
  status: draft
backup.replaceWarning:
  fr: Elle remplacera la ferme, les personnes, les leçons suivies et les parties de ce téléphone.
  text: Copie la axɔ ɖe agbledede, amewo, nufiafia siwo wosrɔ̃ kple fefe siwo le kaƒomɔ sia me la teƒe. Esiwo le eme fifia la abu.
  status: draft
backup.replace:
  fr: Tout remplacer
  text: Ɖɔli wo katã
  status: draft
backup.restored:
  fr: Vos données sont revenues
  text: Wò nyatakakawo trɔ gbɔ
  status: draft
backup.restoredMessage:
  fr: Retrouvez-les dans Ma ferme, Apprendre et Jeux.
  text: Àkpɔ wo le « Nye agbledede », « Srɔ̃ nu » kple « Fefewo » me.
  status: draft
backup.refused:
  fr: Fichier refusé
  text: Womexɔ fael la o
  status: draft
backup.unchanged:
  fr: Rien n’a changé sur ce téléphone.
  text: Naneke metrɔ le kaƒomɔ sia me o.
  status: draft
backup.problems.unreadable:
  fr: Le téléphone n’arrive pas à ouvrir ce fichier. Copiez-le sur le téléphone, puis réessayez.
  text: Kaƒomɔa mete ŋu ʋu fael sia o. Wɔ eƒe copie ɖe kaƒomɔa me, eye nàgadze agbagba.
  status: draft
backup.problems.tooLarge:
  fr: Ce fichier dépasse {{limit}}. Une copie de Nuku est plus petite.
  text: Fael sia lolo wu {{limit}}. Nuku ƒe copie nɔa sue wu nenema.
  status: draft
backup.problems.foreign:
  fr: Ce fichier n’est pas une copie faite par Nuku.
  text: Fael sia menye copie si Nuku wɔ o.
  status: draft
backup.problems.newer:
  fr: Cette copie vient d’une version plus récente de Nuku. Mettez Nuku à jour.
  text: Copie sia tso Nuku ƒe tata yeye wu me. Tsɔ Nuku yeyetɔ ɖɔli xoxoa.
  status: draft
backup.problems.damaged:
  fr: Ce fichier est abîmé ou incomplet. Essayez une autre copie.
  text: Fael sia gblẽ alo mede blibo o. Te copie bubu kpɔ.
  status: draft
backup.problems.badValue:
  fr: "Ce fichier est abîmé : il contient une date, un nombre ou un texte impossible."
  text: "Fael sia gblẽ: ŋkeke, xexlẽme alo nuŋɔŋlɔ aɖe si mesɔ o la le eme."
  status: draft
backup.problems.tooManyRecords:
  fr: Ce fichier a plus de lignes que « Ma ferme » ne peut en garder.
  text: Fli siwo le fael sia me sɔ gbɔ wu esiwo « Nye agbledede » ate ŋu axɔ.
  status: draft
backup.problems.orphan:
  fr: "Ce fichier est abîmé : il manque une parcelle, une culture, un animal ou une personne."
  text: "Fael sia gblẽ: agble, agblemenuku, lã alo ame aɖe bu le eme."
  status: draft
backup.problems.duplicateTag:
  fr: "Ce fichier est abîmé : deux animaux du troupeau ont le même numéro."
  text: "Fael sia gblẽ: xexlẽdzesi ɖeka ma ke le lã eve ŋu le lãha la me."
  status: draft
backup.problems.wrongMoney:
  fr: "Ce fichier est abîmé : une opération ne correspond pas à son travail ou à sa vente."
  text: "Fael sia gblẽ: ga ŋuti nuŋlɔɖi aɖe mesɔ kple eƒe dɔ alo eƒe nudzadzra o."
  status: draft
backup.problems.wrongHistory:
  fr: "Ce fichier est abîmé : l’état d’un animal ou le poids d’une récolte est faux."
  text: "Fael sia gblẽ: lã aɖe ƒe nɔnɔme alo nuŋeŋe aɖe ƒe kpekpeme mede o."
  status: draft
rescue.title:
  fr: Copie de secours
  text: Copie si Nuku dzra ɖo
  status: draft
rescue.found:
  fr: Le téléphone a perdu vos données, mais Nuku en a gardé une copie.
  text: Wò nyatakakawo bu le kaƒomɔa me, gake Nuku dzra woƒe copie ɖo.
  status: draft
rescue.open:
  fr: Voir la copie
  text: Kpɔ copie la
  status: draft
rescue.heading:
  fr: Une copie a été gardée
  text: Wodzra copie aɖe ɖo
  status: draft
rescue.message:
  fr: Elle date du {{instant}}. Reprenez-la avant de noter autre chose.
  text: Wowɔe le {{instant}}. Gbugbɔe xɔ hafi nàŋlɔ nu bubu ɖi.
  status: draft
rescue.restore:
  fr: Reprendre la copie
  text: Gbugbɔ copie la xɔ
  status: draft
rescue.onlyDamaged:
  fr: Elle remplacera seulement les données abîmées.
  text: Axɔ ɖe nyatakaka siwo gblẽ la ko teƒe.
  status: draft
rescue.unreadable:
  fr: Nuku n’arrive pas à la lire. Réessayez, ou reprenez un fichier dans Sauvegarde.
  text: Nuku mete ŋu xlẽe o. Gadze agbagba, alo gbugbɔ fael aɖe xɔ le « Copie dzadzraɖo » me.
  status: draft
rescue.discard:
  fr: Supprimer la copie
  text: Tutu copie la
  status: draft
rescue.discardTitle:
  fr: Supprimer cette copie ?
  text: Èdi be yeatutu copie sia?
  status: draft
rescue.discardMessage:
  fr: Les données qu’elle contient seront perdues pour toujours.
  text: Nyatakaka siwo le eme la abu tegbee.
  status: draft
erase.title:
  fr: Tout effacer
  text: Tutu wo katã ɖa
  status: draft
erase.goes:
  fr: Ce qui sera effacé
  text: Nu siwo woatutu ɖa
  status: draft
erase.progress:
  fr: Tous les progrès, résultats et records
  text: Ŋgɔyiyiwo, metsonuwo kple score nyuitɔwo katã
  status: draft
erase.posts:
  fr: Les messages du forum pas encore envoyés
  text: Forum ƒe gbedeasi siwo womeɖo ɖa haɖe o
  status: draft
erase.copy:
  fr: La copie de secours de ce téléphone
  text: Copie si Nuku dzra ɖo ɖe kaƒomɔ sia me
  status: draft
erase.kept:
  fr: Les cours téléchargés et la langue restent.
  text: Nusɔsrɔ̃ siwo nèhe ɖa anyi kple gbegbɔgblɔa anɔ anyi.
  status: draft
erase.exportFirst:
  fr: Gardez d’abord une copie
  text: Dzra copie ɖo gbã
  status: draft
erase.type:
  fr: Pour confirmer, écrivez {{word}}
  text: Be nàɖo kpe edzi la, ŋlɔ {{word}}
  status: draft
erase.confirm:
  fr: Effacer pour toujours
  text: Tutu wo ɖa tegbee
  status: draft
erase.failed:
  fr: Vos données n’ont pas toutes été effacées. Réessayez.
  text: Menye wò nyatakakawo katãe wotutu ɖa o. Gadze agbagba.
  status: draft
erase.done:
  fr: Vos données sont effacées
  text: Wotutu wò nyatakakawo ɖa
  status: draft
about.title:
  fr: À propos
  text: Eŋunya
  status: draft
about.version:
  fr: Version {{version}}
  text: Tata {{version}}
  status: draft
about.purpose:
  fr: Nuku veut dire « semence » en éwé. Apprenez, jouez et suivez votre ferme, même sans réseau.
  text: Ŋkɔ Nuku tso Eʋegbe me nya « nuku » me. Srɔ̃ nu, fe fefe, eye nàlé ŋku ɖe wò agbledede ŋu, ne réseau meli o gɔ̃ hã.
  status: draft
about.privacy.title:
  fr: Vie privée
  text: Ame ŋu nyatakaka
  status: draft
about.privacy.text:
  fr: Votre ferme, vos leçons suivies et vos jeux restent sur ce téléphone. Seuls votre nom de forum, vos messages et leurs photos sont envoyés, par une connexion chiffrée. Pour changer de téléphone, faites une sauvegarde.
  text: Wò agbledede, nufiafia siwo nèsrɔ̃ kple wò fefewo nɔa kaƒomɔ sia me. Wò ŋkɔ le forum me, wò gbedeasiwo kple woƒe fotowo koe woɖona ɖa, to kadodo si le dedie (chiffrée) dzi. Ne èdi be yeaɖɔli kaƒomɔ la, dzra copie ɖo.
  status: draft
about.content.title:
  fr: Contenu à vérifier
  text: Nu siwo me woadzro
  status: draft
about.content.text:
  fr: Une machine a rédigé les leçons et les traductions. Aucun agronome et aucune personne de langue éwé ou kabyè ne les a encore vérifiées. En cas de doute, demandez à votre conseiller agricole.
  text: Mɔ̃e ŋlɔ nufiafiawo kple gbe gɔmeɖeɖeawo. Agronome alo ame aɖeke si doa Eʋegbe alo Kabyègbe la medzro wo me haɖe o. Ne mèka ɖe edzi o la, bia wò aɖaŋuɖola.
  status: draft
about.voice.title:
  fr: Voix
  text: Gbeɖiɖi
  status: draft
about.voice.text:
  fr: La voix de synthèse est fabriquée par une machine. Elle peut mal dire certains mots.
  text: Mɔ̃e wɔ gbeɖiɖi sia. Ɖewohĩ mayɔ nya aɖewo nyuie o.
  status: draft
about.sources.title:
  fr: Sources
  text: Dzɔtsoƒewo
  status: draft
about.sources.text:
  fr: Les leçons s’appuient notamment sur des documents de ces organismes. Ils n’ont pas relu Nuku.
  text: Habɔbɔ siawo ƒe agbalẽwo le esiwo dzi wotu nufiafiawo ɖo la dome. Habɔbɔawo medzro Nuku me o.
  status: draft
about.languages.title:
  fr: Éwé et kabyè
  text: Eʋegbe kple Kabyègbe
  status: draft
about.languages.text:
  fr: Le vocabulaire vient de ces travaux et de leurs contributeurs.
  text: Nyaawo tso dɔ siawo kple ame siwo wɔ wo la gbɔ.
  status: draft
about.software.title:
  fr: Logiciels libres
  text: Ablɔɖe sɔƒtwɛwo
  status: draft
about.software.text:
  fr: La voix, les lettres, les icônes et le lecteur de documents viennent de ces projets.
  text: Gbeɖiɖia, ŋɔŋlɔdzesiawo, dzesiawo kple nu si ʋua agbalẽwo la tso dɔ siawo me.
  status: draft
games.offerTitle:
  fr: Trois jeux pour apprendre le métier
  text: Fefe etɔ̃ siwo nàtsɔ asrɔ̃ dɔa
  status: draft
games.offerMessage:
  fr: Téléchargez-les une fois. Jouez ensuite sans réseau.
  text: He wo ɖa anyi zi ɖeka. Emegbe fe wo réseau manɔmee.
  status: draft
games.packDamagedTitle:
  fr: Les jeux ne s’ouvrent pas
  text: Fefeawo mele ʋuʋum o
  status: draft
games.player:
  fr: C’est {{name}} qui joue.
  text: "{{name}} ye le fefem."
  status: draft
games.best:
  fr: "Record : {{score}}"
  text: "Score nyuitɔ: {{score}}"
  status: draft
games.noBest:
  fr: Pas encore de record
  text: Score nyuitɔ meli haɖe o
  status: draft
games.isBest:
  fr: C’est votre record !
  text: Wò score nyuitɔe nye esi!
  status: draft
games.points_one:
  fr: "{{count}} point"
  text: Point {{count}}
  status: draft
games.points_other:
  fr: "{{count}} points"
  text: Point {{count}}
  status: draft
games.score:
  fr: Votre score
  text: Wò score
  status: draft
games.seeScore:
  fr: Voir mon score
  text: Kpɔ nye score
  status: draft
games.finish:
  fr: Terminer
  text: Wu enu
  status: draft
games.stars:
  fr: "Étoiles : {{stars}} sur {{total}}"
  text: "Ɣletiviwo: {{stars}} le {{total}} me"
  status: draft
games.turnNotSaved:
  fr: Ce tour n’est pas joué
  text: Womexɔ fefea ƒe akpa sia o
  status: draft
games.slots.title:
  fr: Vos parties
  text: Wò fefewo
  status: draft
games.slots.name:
  fr: Partie {{slot}}
  text: Fefe {{slot}}
  status: draft
games.slots.empty:
  fr: Libre
  text: Ƒuƒlu
  status: draft
games.slots.over:
  fr: Terminée
  text: Ewu enu
  status: draft
games.slots.start:
  fr: Nouvelle partie
  text: Fefe yeye
  status: draft
games.slots.restart:
  fr: Rejouer
  text: Gadze egɔme
  status: draft
games.slots.savedOn:
  fr: Enregistrée le {{date}}
  text: Wodzrae ɖo le {{date}} dzi
  status: draft
games.slots.autosave:
  fr: La partie s’enregistre toute seule à chaque tour.
  text: Fefea dzraa eɖokui ɖo ɣesiaɣi si nèfe.
  status: draft
games.slots.overwriteTitle:
  fr: Effacer la partie {{slot}} ?
  text: Èdi be yeatutu fefe {{slot}} ɖa?
  status: draft
games.slots.overwriteMessage:
  fr: Une nouvelle partie prend sa place. Votre record est gardé.
  text: Fefe yeye axɔ ɖe eteƒe. Wò score nyuitɔ anɔ anyi.
  status: draft
games.slots.overwrite:
  fr: Effacer et rejouer
  text: Tutui ɖa eye nàgafe
  status: draft
games.slots.damagedTitle:
  fr: Cette partie est abîmée
  text: Fefe sia gblẽ
  status: draft
games.slots.damaged:
  fr: Elle ne peut pas s’ouvrir. Vous pouvez rejouer. Votre record est gardé.
  text: Mate ŋu aʋu o. Àte ŋu agadze egɔme. Wò score nyuitɔ anɔ anyi.
  status: draft
games.season.number:
  fr: Saison {{number}} sur {{total}}
  text: Agbledeɣi {{number}} le {{total}} me
  status: draft
games.season.chooseCrop:
  fr: Que semez-vous ?
  text: Nu ka nàƒã?
  status: draft
games.season.perKilo:
  fr: "{{price}} le kilo"
  text: "Kilo ɖeka: {{price}}"
  status: draft
games.season.perHectare:
  fr: "Coût : {{cost}} par hectare"
  text: "Asixɔxɔ: {{cost}} na hectare ɖeka"
  status: draft
games.season.risky:
  fr: Risqué avec cette météo
  text: Afɔku le eme le ya me sia ta
  status: draft
games.season.field:
  fr: "{{crop}}, {{area}}"
  text: "{{crop}}, {{area}}"
  status: draft
games.season.effect:
  fr: Effet sur la récolte
  text: Nu si wòwɔna ɖe nuŋeŋe ŋu
  status: draft
games.season.noEffect:
  fr: Aucun
  text: Naneke o
  status: draft
games.season.harvest:
  fr: Récolter
  text: Xa nu
  status: draft
games.season.sold:
  fr: "{{weight}} à {{price}} le kilo"
  text: "{{weight}}, kilo ɖeka {{price}}"
  status: draft
games.season.next:
  fr: Saison suivante
  text: Agbledeɣi si kplɔe ɖo
  status: draft
games.lines.sales:
  fr: Vente
  text: Nudzadzra
  status: draft
games.lines.seed:
  fr: Semence
  text: Nuku
  status: draft
games.lines.fertiliser:
  fr: Engrais
  text: Aɖu
  status: draft
games.lines.tillage:
  fr: Labour
  text: Anyigba ŋɔŋlɔ
  status: draft
games.lines.labour:
  fr: Travail
  text: Dɔ
  status: draft
games.lines.other:
  fr: Autres frais
  text: Gagbegblẽ bubuwo
  status: draft
games.lines.share:
  fr: Part d’entrée
  text: Gege ɖe eme ƒe fe
  status: draft
games.lines.dues:
  fr: Cotisation
  text: Hamevi ƒe fe
  status: draft
games.lines.commission:
  fr: Frais de vente
  text: Nudzadzra ƒe fe
  status: draft
games.lines.net:
  fr: Résultat
  text: Metsonu
  status: draft
games.lines.profit:
  fr: Bénéfice
  text: Viɖe
  status: draft
games.lines.loss:
  fr: Perte
  text: Nububu
  status: draft
games.simulation.title:
  fr: Simulation
  text: Agbledede ƒe fefe
  status: draft
games.simulation.cash:
  fr: En caisse
  text: Ga si le asiwò
  status: draft
games.simulation.goal:
  fr: Finissez avec {{amount}} pour gagner la prochaine étoile.
  text: Wu enu kple {{amount}} be nàxɔ ɣletivi si kplɔe ɖo.
  status: draft
games.simulation.sameCrop:
  fr: "Même culture : coût {{percent}}"
  text: "Agblemenuku ma ke: asixɔxɔ {{percent}}"
  status: draft
games.simulation.afterLegume:
  fr: "Sol nourri : coût {{percent}}"
  text: "Anyigba kpɔ nuɖuɖu: asixɔxɔ {{percent}}"
  status: draft
games.simulation.priceChange:
  fr: Prix {{percent}}
  text: Asi {{percent}}
  status: draft
games.simulation.tooDear:
  fr: Pas assez d’argent
  text: Ga mesɔ gbɔ o
  status: draft
games.simulation.changeCrop:
  fr: Changer
  text: Trɔe
  status: draft
games.simulation.area:
  fr: Quelle surface ?
  text: Agblea ƒe lolome?
  status: draft
games.simulation.inputs:
  fr: Quels soins pour le champ ?
  text: Aleke nàkpɔ agblea dzi?
  status: draft
games.simulation.cost:
  fr: Coût du champ
  text: Agblea ƒe asixɔxɔ
  status: draft
games.simulation.expected:
  fr: "Vente par temps normal : {{amount}}"
  text: "Nudzadzra ne ya me le abe ɖaa ene: {{amount}}"
  status: draft
games.simulation.left:
  fr: Il restera
  text: Ga si asusɔ
  status: draft
games.simulation.lacking:
  fr: Il manque
  text: Ga si gahiã
  status: draft
games.simulation.livingNote:
  fr: La famille dépense {{amount}} après chaque récolte.
  text: Ƒomea gblẽa {{amount}} le nuŋeŋe ɖe sia ɖe megbe.
  status: draft
games.simulation.chooseInputs:
  fr: Choisissez les soins.
  text: Tia ale si nàkpɔ edzii.
  status: draft
games.simulation.sow:
  fr: Semer
  text: Ƒã nu
  status: draft
games.simulation.profit:
  fr: Bénéfice du champ
  text: Agblea ƒe viɖe
  status: draft
games.simulation.loss:
  fr: Perte du champ
  text: Agblea ƒe nububu
  status: draft
games.simulation.baseYield:
  fr: Récolte de base
  text: Gɔmedzedze ƒe nuŋeŋe
  status: draft
games.simulation.weatherFactor:
  fr: Météo
  text: Ya me
  status: draft
games.simulation.inputFactor:
  fr: Soins
  text: Dzikpɔkpɔ
  status: draft
games.simulation.yield:
  fr: Récolté
  text: Nu si woxa
  status: draft
games.simulation.price:
  fr: Prix du kilo
  text: Kilo ƒe asi
  status: draft
games.simulation.before:
  fr: Avant de semer
  text: Hafi nàƒã nu
  status: draft
games.simulation.living:
  fr: Famille
  text: Ƒome
  status: draft
games.simulation.history:
  fr: La caisse, saison par saison
  text: Wò ga le agbledeɣi ɖe sia ɖe me
  status: draft
games.simulation.historyLabel:
  fr: "Caisse au départ, puis après chaque saison : {{amounts}}"
  text: "Wò ga le gɔmedzedzea me, kple le agbledeɣi ɖe sia ɖe megbe: {{amounts}}"
  status: draft
games.simulation.habit:
  fr: "{{title}} : {{kept}}/{{total}}"
  text: "{{title}}: {{kept}}/{{total}}"
  status: draft
games.cooperative.title:
  fr: Coopérative
  text: Coopérative
  status: draft
games.cooperative.alone:
  fr: Seul
  text: Ame ɖeka
  status: draft
games.cooperative.member:
  fr: Membre
  text: Hamevi
  status: draft
games.cooperative.area:
  fr: "Votre champ : {{area}}"
  text: "Wò agble: {{area}}"
  status: draft
games.cooperative.role:
  fr: Votre rôle
  text: Wò wɔƒe
  status: draft
games.cooperative.join:
  fr: Rejouer en coopérative
  text: Gafe le coopérative me
  status: draft
games.cooperative.sameSeason:
  fr: Même champ, même météo, même récolte. Cette fois, vous êtes membre.
  text: Agble ma ke, ya me ma ke, nuŋeŋe ma ke. Fifia ya, ènye hamevi.
  status: draft
games.cooperative.terms:
  fr: Les règles du groupe
  text: Habɔbɔa ƒe sewo
  status: draft
games.cooperative.bonus:
  fr: "Prix de vente : {{percent}}"
  text: "Nudzadzra ƒe asi: {{percent}}"
  status: draft
games.cooperative.saving:
  fr: "Achats en groupe : {{percent}}"
  text: "Nuƒeƒle ɖekae: {{percent}}"
  status: draft
games.cooperative.share:
  fr: "Part d’entrée, une seule fois : {{amount}}"
  text: "Gege ɖe eme ƒe fe, zi ɖeka ko: {{amount}}"
  status: draft
games.cooperative.dues:
  fr: "Cotisation : {{amount}}"
  text: "Hamevi ƒe fe: {{amount}}"
  status: draft
games.cooperative.commission:
  fr: "Frais de vente : {{percent}}"
  text: "Nudzadzra ƒe fe: {{percent}}"
  status: draft
games.cooperative.compare:
  fr: Comparer
  text: Tsɔ wo sɔ
  status: draft
games.cooperative.gain:
  fr: La coopérative vous rapporte {{amount}} de plus.
  text: Coopérative la na {{amount}} kpe ɖe wò ga ŋu.
  status: draft
games.cooperative.loss:
  fr: La coopérative vous laisse {{amount}} de moins.
  text: Coopérative la na wò ga dzi ɖe kpɔtɔ {{amount}}.
  status: draft
games.cooperative.lines:
  fr: Ligne par ligne, en francs
  text: Fli ɖe sia ɖe, le franc me
  status: draft
games.cooperative.lineLabel:
  fr: "{{line}} : seul {{alone}}, membre {{member}}"
  text: "{{line}}: ame ɖeka {{alone}}, hamevi {{member}}"
  status: draft
games.cooperative.total:
  fr: Toutes vos saisons
  text: Wò agbledeɣiwo katã
  status: draft
games.accounting.title:
  fr: Comptes
  text: Akɔntabubu
  status: draft
games.accounting.level:
  fr: Niveau {{number}}
  text: Ɖoƒe {{number}}
  status: draft
games.accounting.passedCount:
  fr: "Niveaux réussis : {{passed}} sur {{total}}"
  text: "Ɖoƒe siwo dzi nèdze: {{passed}} le {{total}} me"
  status: draft
games.accounting.passMark:
  fr: Il faut {{percent}} de bonnes réponses pour réussir.
  text: Ele be ŋuɖoɖoawo ƒe {{percent}} nade hafi nàdze edzi.
  status: draft
games.accounting.passed:
  fr: Réussi
  text: Èdze edzi
  status: draft
games.accounting.notPassed:
  fr: À refaire
  text: Ele be nàgawɔe
  status: draft
games.accounting.bestPercent:
  fr: "Meilleur résultat : {{percent}}"
  text: "Metsonu nyuitɔ: {{percent}}"
  status: draft
games.accounting.question:
  fr: Question {{number}} sur {{total}}
  text: Biabia {{number}} le {{total}} me
  status: draft
games.accounting.sortPrompt:
  fr: Où va cette ligne ?
  text: Afi ka fli sia ayi?
  status: draft
games.accounting.kinds.income:
  fr: Recette
  text: Gakpɔkpɔ
  status: draft
games.accounting.kinds.expense:
  fr: Dépense
  text: Gagbegblẽ
  status: draft
games.accounting.kinds.neither:
  fr: Ni l’un ni l’autre
  text: Ɖeke o
  status: draft
games.accounting.isKind.income:
  fr: C’est une recette.
  text: Gakpɔkpɔe.
  status: draft
games.accounting.isKind.expense:
  fr: C’est une dépense.
  text: Gagbegblẽe.
  status: draft
games.accounting.isKind.neither:
  fr: Ce n’est ni une recette ni une dépense.
  text: Menye gakpɔkpɔ alo gagbegblẽ o.
  status: draft
games.accounting.totals.income:
  fr: Total des recettes
  text: Gakpɔkpɔwo katã
  status: draft
games.accounting.totals.expense:
  fr: Total des dépenses
  text: Gagbegblẽwo katã
  status: draft
games.accounting.totals.net:
  fr: Résultat
  text: Metsonu
  status: draft
games.accounting.sign:
  fr: Bénéfice ou perte ?
  text: Viɖe alo nububua?
  status: draft
games.accounting.statement:
  fr: Compte de résultat
  text: Metsonu ƒe akɔntabubu
  status: draft
games.accounting.sum:
  fr: Combien en tout, en francs ?
  text: Franc nenie wo katã le?
  status: draft
games.accounting.difference:
  fr: De combien, en francs ?
  text: Franc nenie?
  status: draft
games.accounting.needAmount:
  fr: Écrivez un nombre entier, comme 15 000.
  text: Ŋlɔ xexlẽme blibo, abe 15 000 ene.
  status: draft
games.accounting.needSign:
  fr: "Choisissez d’abord : bénéfice ou perte."
  text: "Tia ɖeka gbã: viɖe alo nububu."
  status: draft
games.accounting.check:
  fr: Valider
  text: Ɖo kpe edzi
  status: draft
games.accounting.right:
  fr: Bonne réponse !
  text: Ŋuɖoɖoa de!
  status: draft
games.accounting.wrong:
  fr: Ce n’est pas ça.
  text: Mede o.
  status: draft
games.accounting.given:
  fr: Votre réponse
  text: Wò ŋuɖoɖo
  status: draft
games.accounting.solution:
  fr: Le bon compte
  text: Akɔntabubu si de
  status: draft
games.accounting.rightAnswers:
  fr: Bonnes réponses
  text: Ŋuɖoɖo siwo de
  status: draft
games.accounting.rightCount:
  fr: "Bonnes réponses : {{right}} sur {{total}}"
  text: "Ŋuɖoɖo siwo de: {{right}} le {{total}} me"
  status: draft
games.accounting.leave:
  fr: Changer de niveau
  text: Trɔ ɖoƒe
  status: draft
games.accounting.leaveMessage:
  fr: Les réponses de cet essai seront perdues. Votre meilleur résultat est gardé.
  text: Ŋuɖoɖo siwo nèna fifia la abu. Wò metsonu nyuitɔ anɔ anyi.
  status: draft
games.accounting.again:
  fr: Refaire
  text: Gawɔe ake
  status: draft
games.accounting.levels:
  fr: Voir les niveaux
  text: Kpɔ ɖoƒeawo
  status: draft
forum.advisor:
  fr: Conseiller
  text: Aɖaŋuɖola
  status: draft
forum.producer:
  fr: Producteur
  text: Agbledela
  status: draft
forum.send:
  fr: Envoyer
  text: Ɖoe ɖa
  status: draft
forum.category.label:
  fr: Thème
  text: Nyati ƒomevi
  status: draft
forum.category.all:
  fr: Tous les thèmes
  text: Ƒomeviawo katã
  status: draft
forum.category.crops:
  fr: Cultures
  text: Agble me nukuwo
  status: draft
forum.category.livestock:
  fr: Élevage
  text: Lãnyinyi
  status: draft
forum.category.finance:
  fr: Finances
  text: Ganyawo
  status: draft
forum.category.other:
  fr: Autre
  text: Bubu
  status: draft
forum.filter.open:
  fr: Filtrer
  text: Sra
  status: draft
forum.filter.label:
  fr: Sujets
  text: Nyatiwo
  status: draft
forum.filter.all:
  fr: Tous les sujets
  text: Nyatiawo katã
  status: draft
forum.filter.unanswered:
  fr: Sans réponse
  text: Ŋuɖoɖo meli o
  status: draft
forum.filter.mine:
  fr: Mes sujets
  text: Nye nyatiwo
  status: draft
forum.filter.apply:
  fr: Voir les sujets
  text: Kpɔ nyatiawo
  status: draft
forum.invalid.displayName:
  fr: Écrivez un nom de {{min}} à {{max}} caractères.
  text: Ŋlɔ ŋkɔ si me ŋɔŋlɔdzesi {{min}} va se ɖe {{max}} le.
  status: draft
forum.invalid.category:
  fr: Choisissez un thème.
  text: Tia nyati ƒomevi aɖe.
  status: draft
forum.invalid.title:
  fr: Écrivez un titre de {{min}} à {{max}} caractères.
  text: Ŋlɔ tanya si me ŋɔŋlɔdzesi {{min}} va se ɖe {{max}} le.
  status: draft
forum.invalid.body:
  fr: Écrivez un message de {{min}} à {{max}} caractères.
  text: Ŋlɔ gbedeasi si me ŋɔŋlɔdzesi {{min}} va se ɖe {{max}} le.
  status: draft
forum.trouble.offline:
  fr: Sans réseau, vous voyez seulement ce qui est déjà sur le téléphone.
  text: Ne réseau meli o la, nu siwo le kaƒomɔa me xoxo koe nàkpɔ.
  status: draft
forum.trouble.connection:
  fr: Le serveur ne répond pas. Vérifiez le réseau et votre crédit.
  text: Serveur la mele nya ŋu ɖom o. Kpɔe ɖa be réseau kple crédit le asiwò hã.
  status: draft
forum.trouble.busy:
  fr: Trop de demandes pour le moment. Réessayez dans une heure.
  text: Biabiawo sɔ gbɔ akpa fifia. Gadze agbagba le gaƒoƒo ɖeka megbe.
  status: draft
forum.trouble.session:
  fr: Votre compte ne s’ouvre pas. Si cela dure plusieurs jours, déconnectez-vous dans « Mon compte ».
  text: Wò akɔnta mele ʋuʋum o. Ne enɔ nenema ŋkeke geɖe la, do le eme le « Nye akɔnta » me.
  status: draft
forum.trouble.gone:
  fr: Ce sujet a été masqué.
  text: Woɣla nyati sia.
  status: draft
forum.trouble.refused:
  fr: Le serveur a refusé ce texte ou cette photo. Modifiez-les, puis réessayez.
  text: Serveur la mexɔ nuŋɔŋlɔ alo foto sia o. Trɔ asi le wo ŋu, eye nàgadze agbagba.
  status: draft
forum.trouble.photo:
  fr: La photo n’est plus sur le téléphone. Modifiez le message pour la retirer.
  text: Foto la megale kaƒomɔa me o. Trɔ asi le gbedeasia ŋu be nàɖee ɖa.
  status: draft
forum.list.search:
  fr: Chercher un sujet
  text: Di nyati aɖe
  status: draft
forum.list.replies_one:
  fr: "{{count}} réponse"
  text: Ŋuɖoɖo {{count}}
  status: draft
forum.list.replies_other:
  fr: "{{count}} réponses"
  text: Ŋuɖoɖo {{count}}
  status: draft
forum.list.more:
  fr: Voir la suite
  text: Kpɔ bubuawo
  status: draft
forum.list.refresh:
  fr: Actualiser
  text: Kpɔ yeyetɔwo
  status: draft
forum.list.emptyTitle:
  fr: Aucun sujet
  text: Nyati aɖeke meli o
  status: draft
forum.list.emptyMessage:
  fr: Posez une question aux producteurs et aux conseillers.
  text: Bia nya agbledelawo kple aɖaŋuɖolawo.
  status: draft
forum.list.addFirst:
  fr: Ajouter le premier sujet
  text: Tsɔ nyati gbãtɔ kpee
  status: draft
forum.list.noMatchMessage:
  fr: Essayez d’autres mots ou un autre filtre, ou posez votre question.
  text: Te nya bubuwo alo tiatia bubu kpɔ, alo bia wò nya.
  status: draft
forum.list.draft:
  fr: Vous avez commencé un sujet.
  text: Èdze nyati aɖe gɔme.
  status: draft
forum.topic.title:
  fr: Sujet
  text: Nyati
  status: draft
forum.topic.reply:
  fr: Votre réponse
  text: Wò ŋuɖoɖo
  status: draft
forum.topic.goneTitle:
  fr: Sujet masqué
  text: Woɣla nyatia
  status: draft
forum.topic.goneMessage:
  fr: Ce sujet a été signalé. Il n’est plus affiché.
  text: Wona nutsotso tso nyati sia ŋu. Megale dzedzem o.
  status: draft
forum.topic.edited:
  fr: Modifié
  text: Wotrɔ asi le eŋu
  status: draft
forum.report.action:
  fr: Signaler
  text: Na nutsotso
  status: draft
forum.report.title:
  fr: Signaler ce message ?
  text: Èdi be yeana nutsotso tso gbedeasi sia ŋua?
  status: draft
forum.report.message:
  fr: Signalez une insulte, une arnaque ou un conseil dangereux. Vous ne verrez plus ce message.
  text: Na nutsotso tso dzu, adzodada alo aɖaŋuɖoɖo si me afɔku le ŋu. Màgakpɔ gbedeasi sia o.
  status: draft
forum.report.advisorMessage:
  fr: "Vous êtes conseiller : ce message sera masqué pour tout le monde."
  text: "Aɖaŋuɖolae nènye: woaɣla gbedeasi sia ɖe amewo katã."
  status: draft
forum.sync.queued:
  fr: En attente
  text: Ele lalam
  status: draft
forum.sync.sent:
  fr: Envoyé
  text: Woɖoe ɖa
  status: draft
forum.sync.failed:
  fr: Non envoyé
  text: Womeɖoe ɖa o
  status: draft
forum.sync.waiting:
  fr: Il partira quand le réseau reviendra.
  text: Ne réseau gava la, woaɖoe ɖa.
  status: draft
forum.sync.resend:
  fr: Renvoyer
  text: Gaɖoe ɖa
  status: draft
forum.sync.discardTitle:
  fr: Supprimer ce message ?
  text: Èdi be yeatutu gbedeasi sia?
  status: draft
forum.compose.title:
  fr: Nouveau sujet
  text: Nyati yeye
  status: draft
forum.compose.titleLabel:
  fr: Titre
  text: Tanya
  status: draft
forum.compose.titleHint:
  fr: Votre question en quelques mots.
  text: Wò biabia le nya ʋɛ aɖewo me.
  status: draft
forum.compose.bodyLabel:
  fr: Message
  text: Gbedeasi
  status: draft
forum.compose.bodyHint:
  fr: Tous les membres du forum pourront le lire.
  text: Forum ƒe hameviwo katã ate ŋu axlẽe.
  status: draft
forum.photo.label:
  fr: Photo (facultatif)
  text: Foto (ne èlɔ̃)
  status: draft
forum.photo.camera:
  fr: Prendre une photo
  text: Ɖe foto yeye
  status: draft
forum.photo.gallery:
  fr: Choisir une photo
  text: Tia foto
  status: draft
forum.photo.remove:
  fr: Retirer la photo
  text: Tutu foto la
  status: draft
forum.photo.alt:
  fr: Photo jointe au message
  text: Foto si kpe ɖe gbedeasia ŋu
  status: draft
forum.photo.show:
  fr: Voir la photo ({{size}})
  text: Kpɔ foto la ({{size}})
  status: draft
forum.photo.refused:
  fr: Nuku n’a pas accès à l’appareil photo. Vous pouvez envoyer le texte seul.
  text: Womeɖe mɔ na Nuku be wòaɖe foto o. Àte ŋu aɖo nuŋɔŋlɔa ɖeɖe ɖa.
  status: draft
forum.photo.failed:
  fr: La photo n’a pas pu être ajoutée. Réessayez, ou envoyez le texte seul.
  text: Womete ŋu tsɔ foto la kpee o. Gadze agbagba, alo ɖo nuŋɔŋlɔa ɖeɖe ɖa.
  status: draft
forum.photo.unreachable:
  fr: La photo ne s’ouvre pas. Vérifiez le réseau.
  text: Foto la mele ʋuʋum o. Kpɔe ɖa be réseau li hã.
  status: draft
forum.account.title:
  fr: Mon compte
  text: Nye akɔnta
  status: draft
forum.account.welcome:
  fr: Entrez sur le forum
  text: Ge ɖe forum la me
  status: draft
forum.account.intro:
  fr: Échangez avec des producteurs et des conseillers. Un nom suffit.
  text: Ɖo dze kple agbledelawo kple aɖaŋuɖolawo. Ŋkɔ ko sɔ gbɔ.
  status: draft
forum.account.name:
  fr: Votre nom
  text: Wò ŋkɔ
  status: draft
forum.account.nameHint:
  fr: Tous les membres verront ce nom.
  text: Hameviwo katã akpɔ ŋkɔ sia.
  status: draft
forum.account.private:
  fr: Les données de votre ferme restent sur votre téléphone.
  text: Wò agbledede ŋuti nyatakakawo nɔa wò kaƒomɔ me.
  status: draft
forum.account.signIn:
  fr: Se connecter
  text: Ge ɖe eme
  status: draft
forum.account.offline:
  fr: Allumez les données mobiles ou le Wi-Fi pour vous connecter.
  text: Ʋu données mobiles alo Wi-Fi be nàge ɖe eme.
  status: draft
forum.account.code:
  fr: Code de membre
  text: Hamevi ƒe code
  status: draft
forum.account.codeHint:
  fr: Vous êtes conseiller agricole ? Donnez ce code à l’équipe du forum pour recevoir votre badge.
  text: Aɖaŋuɖolae nènyea? Tsɔ code sia na forum ƒe dɔwɔha be nàxɔ wò badge.
  status: draft
forum.account.signOut:
  fr: Se déconnecter
  text: Do le eme
  status: draft
forum.account.signOutTitle:
  fr: Quitter ce compte pour toujours ?
  text: Èdi be yeado le akɔnta sia me tegbeea?
  status: draft
forum.account.signOutMessage:
  fr: "Ce compte n’a pas de mot de passe : vous ne pourrez pas le retrouver. Vos messages envoyés restent sur le forum."
  text: "Mɔʋunya mele akɔnta sia ŋu o: màgate ŋu age ɖe eme ake o. Gbedeasi siwo nèɖo ɖa la anɔ forum la me."
  status: draft
forum.account.unsent_one:
  fr: "{{count}} message non envoyé sera perdu."
  text: Gbedeasi {{count}} si womeɖo ɖa o la abu.
  status: draft
forum.account.unsent_other:
  fr: "{{count}} messages non envoyés seront perdus."
  text: Gbedeasi {{count}} siwo womeɖo ɖa o la abu.
  status: draft
library.theme:
  fr: Thème
  text: Nyati ƒomevi
  status: draft
library.kept:
  fr: Téléchargés
  text: Esiwo nèhe ɖa anyi
  status: draft
library.otherTheme:
  fr: Autres thèmes
  text: Nyati ƒomevi bubuwo
  status: draft
library.type.pdf:
  fr: Document
  text: Agbalẽ
  status: draft
library.type.video:
  fr: Vidéo
  text: Video
  status: draft
library.open.pdf:
  fr: Lire
  text: Xlẽe
  status: draft
library.open.video:
  fr: Regarder
  text: Kpɔe
  status: draft
library.pages_one:
  fr: Document de {{count}} page
  text: Agbalẽ si me axa {{count}} le
  status: draft
library.pages_other:
  fr: Document de {{count}} pages
  text: Agbalẽ si me axa {{count}} le
  status: draft
library.minutes_one:
  fr: Vidéo de {{count}} minute
  text: Video, aɖabaƒoƒo {{count}}
  status: draft
library.minutes_other:
  fr: Vidéo de {{count}} minutes
  text: Video, aɖabaƒoƒo {{count}}
  status: draft
library.nothingKeptTitle:
  fr: Rien sur le téléphone
  text: Naneke mele kaƒomɔa me o
  status: draft
library.nothingKeptMessage:
  fr: Téléchargez un document ou une vidéo. Ouvrez-les ensuite sans réseau.
  text: He agbalẽ alo video aɖe ɖa anyi. Emegbe ʋu wo réseau manɔmee.
  status: draft
library.browse:
  fr: Voir la liste
  text: Kpɔ nuleɖia
  status: draft
library.page:
  fr: Page {{page}} sur {{total}}
  text: Axa {{page}} le {{total}} me
  status: draft
library.previousPage:
  fr: Page précédente
  text: Axa si do ŋgɔ
  status: draft
library.nextPage:
  fr: Page suivante
  text: Axa si kplɔe ɖo
  status: draft
library.zoomIn:
  fr: Agrandir
  text: Nelolo ɖe edzi
  status: draft
library.zoomOut:
  fr: Réduire
  text: Ɖe edzi kpɔtɔ
  status: draft
library.share:
  fr: Envoyer ou imprimer
  text: Ɖoe ɖa alo tae
  status: draft
library.shareVideo:
  fr: Envoyer à quelqu’un
  text: Ɖoe ɖe ame aɖe
  status: draft
library.shareFailed:
  fr: Aucune autre application n’a pu recevoir ce fichier.
  text: Application bubu aɖeke mete ŋu xɔ fael sia o.
  status: draft
library.replay:
  fr: Revoir
  text: Gakpɔe
  status: draft
library.syntheticVoice:
  fr: Voix de synthèse
  text: Mɔ̃ ƒe gbeɖiɖi
  status: draft
library.unreviewed:
  fr: Pas encore vérifié par un agronome
  text: Agronome aɖeke medzro eme haɖe o
  status: draft
library.openElsewhere:
  fr: Ouvrir avec une autre application
  text: Ʋui kple application bubu
  status: draft
library.trouble.damagedTitle:
  fr: Ce fichier est abîmé
  text: Fael sia gblẽ
  status: draft
library.trouble.viewerTitle:
  fr: Le document ne s’affiche pas
  text: Agbalẽa mele dzedzem o
  status: draft
library.trouble.viewerMessage:
  fr: Réessayez, ou ouvrez-le avec une autre application.
  text: Gadze agbagba, alo ʋui kple application bubu.
  status: draft
