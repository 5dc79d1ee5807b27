- id: d-4800
  level: B1
  topic: Friends & Family
  title: The weekend I wasn't invited to
  voices: { Harper: female, Dev: male }
  sentences:
    - id: s-4800-00
      speaker: Harper
      english: I saw the pictures from the lake house last weekend.
      korean: 지난 주말에 호숫가 별장에서 찍은 사진 봤어.
    - id: s-4800-01
      speaker: Dev
      english: Oh, right. It was kind of a last-minute thing.
      korean: 아, 그거. 좀 갑자기 정해진 거였어.
      notes:
        - phrase: last-minute
          meaning: 막판에 정한
          explanation: 명사 앞에 붙여 닥쳐서 급히 한 일을 나타내요. last-minute change처럼 써요.
    - id: s-4800-02
      speaker: Harper
      english: Everyone was there, so I felt pretty left out.
      korean: 다들 갔던데, 나만 빠져서 꽤 서운했어.
      notes:
        - phrase: left out
          meaning: 소외된
          explanation: feel left out은 나만 끼지 못해 서운한 마음에 딱 맞는 표현이에요.
    - id: s-4800-03
      speaker: Dev
      english: I'm sorry, I just assumed you'd be working again.
      korean: 미안해, 난 네가 또 일하겠거니 했어.
      notes:
        - phrase: assumed
          meaning: 으레 그럴 거라 여겼다
          explanation: 확인하지 않고 넘겨짚었다는 뜻이라 해명할 때 자주 나와요.
    - id: s-4800-04
      speaker: Dev
      english: You've said no the last four times we asked.
      korean: 최근에 네 번 물어봤을 때 다 안 된다고 했잖아.
    - id: s-4800-05
      speaker: Harper
      english: That's fair, but I'd still like to be asked.
      korean: 그건 맞는데, 그래도 물어는 봐 줬으면 좋겠어.
    - id: s-4800-06
      speaker: Dev
      english: You're right, and from now on I'll always ask.
      korean: 네 말이 맞아. 앞으로는 꼭 물어볼게.
      notes:
        - phrase: from now on
          meaning: 앞으로는
          explanation: 지금을 기점으로 달라지겠다는 다짐에 써요.
    - id: s-4800-07
      speaker: Dev
      english: We're going back in August if you can get time off.
      korean: 8월에 또 갈 건데, 휴가 낼 수 있으면 같이 가자.
    - id: s-4800-08
      speaker: Harper
      english: Send me the dates, and I'll talk to my boss tomorrow.
      korean: 날짜 보내 줘. 내일 팀장님한테 얘기해 볼게.

- id: d-4801
  level: B1
  topic: Friends & Family
  title: Not coming home for Christmas
  voices: { Mom: female, Adrian: male }
  sentences:
    - id: s-4801-00
      speaker: Mom
      english: I'm getting your room ready. When's your flight?
      korean: 네 방 치우는 중인데, 비행기는 언제니?
    - id: s-4801-01
      speaker: Adrian
      english: That's actually what I was calling about, Mom.
      korean: 엄마, 사실 그것 때문에 전화드린 거예요.
    - id: s-4801-02
      speaker: Adrian
      english: We've decided to spend Christmas with Laura's family this year.
      korean: 올해 크리스마스는 로라네 가족이랑 보내기로 했어요.
    - id: s-4801-03
      speaker: Mom
      english: Oh. But you've never missed a Christmas at home.
      korean: 아. 근데 너 크리스마스에 집에 안 온 적이 없잖니.
    - id: s-4801-04
      speaker: Adrian
      english: I know, and that's why I've been putting off this call.
      korean: 알아요, 그래서 전화를 계속 미뤘던 거예요.
      notes:
        - phrase: putting off
          meaning: 미루는
          explanation: 하기 싫거나 부담스러운 일을 뒤로 미룰 때 postpone보다 흔히 써요.
    - id: s-4801-05
      speaker: Adrian
      english: But she's come to our house three years in a row.
      korean: 그런데 로라는 3년 연속 우리 집에 왔잖아요.
      notes:
        - phrase: in a row
          meaning: 연속으로
          explanation: 횟수나 기간 뒤에 붙여요. row는 '로우'로 읽어요.
    - id: s-4801-06
      speaker: Mom
      english: I suppose her parents must miss her, too.
      korean: 하긴 사돈댁도 딸이 보고 싶으시겠지.
      notes:
        - phrase: I suppose
          meaning: 하긴 ~겠지
          explanation: 썩 내키지는 않지만 인정한다는 느낌이 담겨요.
    - id: s-4801-07
      speaker: Adrian
      english: They do, and her dad hasn't been well lately.
      korean: 네, 게다가 요즘 장인어른 건강도 안 좋으세요.
    - id: s-4801-08
      speaker: Mom
      english: Why didn't you say so? Of course you should go.
      korean: 진작 말하지 그랬니? 그럼 당연히 가야지.
    - id: s-4801-09
      speaker: Adrian
      english: Are you sure you're not upset with us?
      korean: 저희한테 서운하지 않으신 거 맞아요?
    - id: s-4801-10
      speaker: Mom
      english: I'm a little disappointed, but I'll get over it.
      korean: 조금 아쉽긴 한데 금방 괜찮아질 거야.
      notes:
        - phrase: get over it
          meaning: 털고 넘어가다
          explanation: 실망이나 충격에서 벗어난다는 뜻이에요. 남에게 명령문으로 쓰면 매정하게 들려요.
    - id: s-4801-11
      speaker: Mom
      english: I just don't know who's going to eat all this ham.
      korean: 이 많은 햄을 누가 다 먹을지 그게 걱정이지.
    - id: s-4801-12
      speaker: Adrian
      english: What if we came for New Year's instead?
      korean: 대신 새해에 가면 어때요?
      notes:
        - phrase: What if we came
          meaning: 우리가 가면 어떨까
          explanation: 상대가 있는 곳으로 갈 때는 come을 써요. 과거형은 제안을 조심스럽게 만들어요.
    - id: s-4801-13
      speaker: Mom
      english: Would you stay for more than one night?
      korean: 하룻밤만 자고 가는 건 아니지?
    - id: s-4801-14
      speaker: Adrian
      english: We could stay for four if you can put up with us.
      korean: 저희가 귀찮지 않으시면 나흘 밤도 있을 수 있어요.
      notes:
        - phrase: put up with
          meaning: ~을 참아 주다
          explanation: 성가신 사람이나 상황을 견딜 때 쓰고, 농담으로 자기를 낮출 때도 써요.
    - id: s-4801-15
      speaker: Mom
      english: Then I'll leave the tree up until you get here.
      korean: 그럼 너희 올 때까지 트리는 안 치우고 둘게.
    - id: s-4801-16
      speaker: Adrian
      english: I'd like that. Should I tell Dad myself?
      korean: 좋아요. 아빠한테는 제가 직접 말씀드릴까요?
    - id: s-4801-17
      speaker: Mom
      english: No, leave him to me, and give Laura my love.
      korean: 아니, 아빠는 나한테 맡기고 로라한테 안부나 전해 줘.
      notes:
        - phrase: give Laura my love
          meaning: 로라에게 안부 전해 줘
          explanation: 가족처럼 가까운 사이에서 쓰고, say hi보다 정이 느껴져요.

- id: d-4802
  level: B1
  topic: Friends & Family
  title: Will you give the toast?
  voices: { Isaac: male, Noor: female }
  sentences:
    - id: s-4802-00
      speaker: Isaac
      english: I was wondering if you'd give a toast at my wedding.
      korean: 혹시 내 결혼식에서 축사해 줄 수 있을까 해서.
      notes:
        - phrase: give a toast
          meaning: 축사하다, 건배사를 하다
          explanation: 미국 결혼 피로연에서는 가까운 친구가 짧은 이야기를 하고 건배를 제안해요.
    - id: s-4802-01
      speaker: Noor
      english: Me? You know I hate speaking in front of people.
      korean: 내가? 나 사람들 앞에서 말하는 거 질색인 거 알잖아.
    - id: s-4802-02
      speaker: Isaac
      english: But nobody's known me as long as you have.
      korean: 그래도 너만큼 나를 오래 안 사람이 없잖아.
    - id: s-4802-03
      speaker: Noor
      english: That's exactly why you should be worried.
      korean: 바로 그래서 네가 걱정해야 하는 거야.
    - id: s-4802-04
      speaker: Noor
      english: Am I allowed to mention the camping trip?
      korean: 캠핑 갔던 얘기 해도 돼?
      notes:
        - phrase: Am I allowed to
          meaning: ~해도 되는 거야?
          explanation: 규칙상 허용되는지를 묻는 느낌이에요. allowed는 aloud와 발음이 같아요.
    - id: s-4802-05
      speaker: Isaac
      english: Only if you leave out the part about the police.
      korean: 경찰 나오는 부분만 빼 준다면.
      notes:
        - phrase: Only if
          meaning: ~할 때만
          explanation: 조건을 딱 하나 걸고 허락할 때 대답 첫머리에 써요.
    - id: s-4802-06
      speaker: Noor
      english: How long would I have to talk?
      korean: 얼마 동안 말해야 하는데?
    - id: s-4802-07
      speaker: Isaac
      english: Three minutes at most, and it would mean a lot to me.
      korean: 길어야 3분이야. 해 주면 나한텐 정말 뜻깊을 거야.
    - id: s-4802-08
      speaker: Noor
      english: In that case, I'd be honored to do it.
      korean: 그렇다면 영광으로 알고 할게.

- id: d-4803
  level: B1
  topic: Friends & Family
  title: You read my diary
  voices: { Tessa: female, Dad: male }
  sentences:
    - id: s-4803-00
      speaker: Tessa
      english: How did you know I had a fight with Olivia?
      korean: 제가 올리비아랑 싸운 거 어떻게 아셨어요?
    - id: s-4803-01
      speaker: Dad
      english: Your diary was lying open, and I happened to see it.
      korean: 일기장이 펼쳐져 있어서 어쩌다 보게 됐어.
      notes:
        - phrase: happened to
          meaning: 우연히 ~했다
          explanation: 일부러 한 게 아니라는 뜻으로, 뒤에 동사원형이 와요.
    - id: s-4803-02
      speaker: Tessa
      english: It was lying open inside a closed drawer?
      korean: 닫힌 서랍 안에 펼쳐져 있었다고요?
    - id: s-4803-03
      speaker: Dad
      english: All right, I went looking for it because I was worried.
      korean: 그래, 걱정돼서 아빠가 찾아봤어.
    - id: s-4803-04
      speaker: Dad
      english: You've hardly said a word to me in weeks.
      korean: 너 몇 주째 아빠한테 말을 거의 안 했잖아.
      notes:
        - phrase: hardly
          meaning: 거의 ~ 않다
          explanation: 그 자체에 부정의 뜻이 있어서 not과 함께 쓰지 않아요.
    - id: s-4803-05
      speaker: Tessa
      english: That doesn't give you the right to go through my things.
      korean: 그렇다고 제 물건을 뒤져도 되는 건 아니잖아요.
      notes:
        - phrase: go through
          meaning: 뒤지다
          explanation: 가방, 서랍, 휴대폰을 하나하나 살펴본다는 뜻이에요.
    - id: s-4803-06
      speaker: Dad
      english: No, it doesn't, and I won't do it again.
      korean: 그래, 맞아. 다시는 안 그럴게.
    - id: s-4803-07
      speaker: Tessa
      english: If you want to know something, just ask me.
      korean: 궁금한 게 있으면 그냥 물어보세요.
    - id: s-4803-08
      speaker: Dad
      english: Okay. Do you want to tell me what happened?
      korean: 알았어. 무슨 일이었는지 말해 줄래?
    - id: s-4803-09
      speaker: Tessa
      english: Maybe tomorrow, when I'm not so mad at you.
      korean: 내일쯤요. 아빠한테 화가 좀 풀리면요.

- id: d-4804
  level: B1
  topic: Friends & Family
  title: Don't text her tonight
  voices: { Keisha: female, Brian: male }
  sentences:
    - id: s-4804-00
      speaker: Keisha
      english: When was the last time you left this apartment?
      korean: 너 마지막으로 집 밖에 나간 게 언제야?
    - id: s-4804-01
      speaker: Brian
      english: Tuesday, I think, right before Julie broke up with me.
      korean: 화요일인가, 줄리한테 차이기 직전에.
      notes:
        - phrase: broke up with
          meaning: ~와 헤어졌다
          explanation: 주어 자리에 오는 사람이 먼저 이별을 말했다는 느낌을 줘요.
    - id: s-4804-02
      speaker: Brian
      english: I've written her a message, but I haven't sent it yet.
      korean: 메시지를 써 놨는데 아직 보내진 않았어.
    - id: s-4804-03
      speaker: Keisha
      english: Brian, this is longer than most of my college papers.
      korean: 브라이언, 이거 내가 대학 때 쓴 웬만한 리포트보다 길어.
    - id: s-4804-04
      speaker: Brian
      english: I keep thinking she'll change her mind if I explain.
      korean: 설명하면 걔 마음이 바뀔 것 같다는 생각이 자꾸 들어.
      notes:
        - phrase: keep thinking
          meaning: 자꾸 생각이 들다
          explanation: keep 뒤에 -ing를 쓰면 멈추지 못하고 되풀이한다는 뜻이에요.
    - id: s-4804-05
      speaker: Keisha
      english: She asked for space, so you have to give it to her.
      korean: 거리를 두고 싶다고 했으니까 그렇게 해 줘야지.
      notes:
        - phrase: space
          meaning: 혼자 있을 여유
          explanation: 관계에서 space는 연락이나 간섭 없이 지낼 시간을 뜻해요.
    - id: s-4804-06
      speaker: Brian
      english: Then what am I supposed to do all night?
      korean: 그럼 난 밤새 뭘 하라고?
    - id: s-4804-07
      speaker: Keisha
      english: Take a shower, and then we're going out for noodles.
      korean: 일단 씻어. 그리고 나가서 국수 먹자.
    - id: s-4804-08
      speaker: Brian
      english: I'm warning you, I won't be very good company.
      korean: 미리 말하는데, 나랑 있어 봤자 재미없을 거야.
      notes:
        - phrase: good company
          meaning: 같이 있으면 즐거운 사람
          explanation: 여기서 company는 회사가 아니라 함께 있는 사람이고, a를 붙이지 않아요.
    - id: s-4804-09
      speaker: Keisha
      english: You don't have to be. Just come with me.
      korean: 재미없어도 돼. 따라 나오기만 해.

- id: d-4805
  level: B1
  topic: Friends & Family
  title: What happens at Grandpa's
  voices: { Monica: female, Grandpa: male }
  sentences:
    - id: s-4805-00
      speaker: Monica
      english: Dad, the kids told me they had doughnuts for dinner.
      korean: 아버지, 애들이 저녁으로 도넛을 먹었다던데요.
    - id: s-4805-01
      speaker: Grandpa
      english: I can't believe those two told on me.
      korean: 그 녀석들이 나를 일러바쳤구나.
      notes:
        - phrase: told on me
          meaning: 나를 일러바쳤다
          explanation: tell 뒤에 on이 붙으면 고자질한다는 뜻으로 바뀌어요.
    - id: s-4805-02
      speaker: Monica
      english: You never let me have sweets when I was little.
      korean: 저 어릴 때는 단것 절대 못 먹게 하셨잖아요.
    - id: s-4805-03
      speaker: Grandpa
      english: Back then, it was my job to raise you properly.
      korean: 그때는 널 제대로 키우는 게 내 일이었지.
    - id: s-4805-04
      speaker: Grandpa
      english: Now it's my job to spoil them a little.
      korean: 지금은 애들 응석 좀 받아 주는 게 내 일이고.
      notes:
        - phrase: spoil
          meaning: 오냐오냐하다
          explanation: 해 달라는 대로 다 해 준다는 뜻이에요. 버릇없는 아이는 spoiled라고 해요.
    - id: s-4805-05
      speaker: Monica
      english: But I'm the one who has to get them to sleep.
      korean: 그런데 애들 재워야 하는 사람은 저라고요.
      notes:
        - phrase: I'm the one who
          meaning: ~하는 사람은 바로 나다
          explanation: 다른 사람이 아닌 내가 그 일을 맡는다고 강조할 때 써요.
    - id: s-4805-06
      speaker: Grandpa
      english: Were they really that hard to handle last night?
      korean: 어젯밤에 애들이 그렇게 힘들게 하던?
    - id: s-4805-07
      speaker: Monica
      english: They were jumping on the couch until almost eleven.
      korean: 열한 시가 다 되도록 소파에서 뛰었어요.
    - id: s-4805-08
      speaker: Grandpa
      english: All right, no more sugar after three o'clock.
      korean: 알았다, 세 시 넘어서는 단것 안 주마.

- id: d-4806
  level: B1
  topic: Friends & Family
  title: The question at every family dinner
  voices: { Aunt Sue: female, Jaemin: male }
  sentences:
    - id: s-4806-00
      speaker: Aunt Sue
      english: So, Jaemin, when are you finally going to settle down?
      korean: 그래, 재민아, 넌 대체 언제 결혼해서 자리 잡을 거니?
      notes:
        - phrase: settle down
          meaning: 결혼해 자리 잡다
          explanation: 한곳에 정착한다는 뜻인데, 결혼을 돌려 말할 때 자주 써요.
    - id: s-4806-01
      speaker: Jaemin
      english: We've only been here ten minutes, so that's a new record.
      korean: 온 지 10분밖에 안 됐는데 신기록이네요.
    - id: s-4806-02
      speaker: Aunt Sue
      english: I only ask because I don't want you to be lonely.
      korean: 네가 외로울까 봐 물어보는 거지.
    - id: s-4806-03
      speaker: Jaemin
      english: I know, but I'm honestly happy with the way things are.
      korean: 알아요, 근데 전 정말 지금 이대로가 좋아요.
    - id: s-4806-04
      speaker: Jaemin
      english: If that changes, you'll be the first to know.
      korean: 달라지면 이모한테 제일 먼저 말씀드릴게요.
      notes:
        - phrase: the first to know
          meaning: 제일 먼저 알게 될 사람
          explanation: 자꾸 묻는 사람에게 기분 좋게 화제를 닫을 때 좋아요.

- id: d-4807
  level: B1
  topic: Friends & Family
  title: Sorry about your grandmother
  voices: { Ken: male, Alma: female }
  sentences:
    - id: s-4807-00
      speaker: Ken
      english: I just heard that your grandmother passed away.
      korean: 할머니께서 돌아가셨다는 소식 방금 들었어.
      notes:
        - phrase: passed away
          meaning: 돌아가셨다
          explanation: died를 부드럽게 돌려 말하는 표현으로, 유족 앞에서 알맞아요.
    - id: s-4807-01
      speaker: Ken
      english: I'm so sorry. I know how close you were.
      korean: 너무 마음 아프다. 할머니랑 각별했잖아.
    - id: s-4807-02
      speaker: Alma
      english: I still pick up the phone to call her every Sunday.
      korean: 아직도 일요일이면 할머니한테 걸려고 전화기를 들게 돼.
    - id: s-4807-03
      speaker: Ken
      english: If you ever feel like talking about her, I'd love to listen.
      korean: 할머니 얘기 하고 싶어지면 언제든 들어 줄게.
      notes:
        - phrase: feel like talking
          meaning: 얘기하고 싶은 기분이다
          explanation: feel like 뒤에는 -ing가 와요. want보다 그때의 기분에 초점이 있어요.
    - id: s-4807-04
      speaker: Alma
      english: Actually, do you have a few minutes right now?
      korean: 그럼 혹시 지금 잠깐 시간 돼?

- id: d-4808
  level: B1
  topic: Friends & Family
  title: A call after eleven years
  voices: { Gwen: female, Sungho: male }
  sentences:
    - id: s-4808-00
      speaker: Gwen
      english: Hi, is this still Sungho's number? It's Gwen from college.
      korean: 여보세요, 아직 성호 번호 맞나요? 대학 동기 그웬인데요.
    - id: s-4808-01
      speaker: Sungho
      english: Gwen! I haven't heard your voice in ages.
      korean: 그웬! 목소리 듣는 게 대체 얼마 만이야.
      notes:
        - phrase: in ages
          meaning: 아주 오랫동안
          explanation: 현재완료 부정문과 함께 써서 정말 오랜만임을 나타내요.
    - id: s-4808-02
      speaker: Gwen
      english: It's been eleven years, and I almost didn't call.
      korean: 11년 만이야. 전화 안 할 뻔했어.
    - id: s-4808-03
      speaker: Sungho
      english: What made you think of me after all this time?
      korean: 이렇게 오랜만에 어쩌다 내 생각이 났어?
      notes:
        - phrase: What made you
          meaning: 어쩌다 ~하게 됐어?
          explanation: Why로 묻는 것보다 따지는 느낌 없이 계기를 물을 수 있어요.
    - id: s-4808-04
      speaker: Gwen
      english: I was cleaning out a closet and found your old jacket.
      korean: 옷장 정리하다가 네 옛날 재킷을 찾았거든.
    - id: s-4808-05
      speaker: Sungho
      english: The brown one? I've always blamed my brother for that.
      korean: 그 갈색 거? 난 여태 동생 탓만 했는데.
    - id: s-4808-06
      speaker: Gwen
      english: I'm sorry we lost touch after I moved away.
      korean: 내가 이사 간 뒤로 연락 끊겨서 미안해.
      notes:
        - phrase: lost touch
          meaning: 연락이 끊겼다
          explanation: 싸워서가 아니라 자연스레 소식이 끊긴 경우예요. 반대는 keep in touch예요.
    - id: s-4808-07
      speaker: Gwen
      english: The longer I waited, the harder it got to call.
      korean: 미루면 미룰수록 전화하기가 더 어려워지더라.
      notes:
        - phrase: The longer I waited
          meaning: 오래 미룰수록
          explanation: "'the + 비교급'을 두 번 이으면 '~할수록 더 ~하다'가 돼요."
    - id: s-4808-08
      speaker: Sungho
      english: Don't apologize. I didn't pick up the phone either.
      korean: 사과하지 마. 나도 전화 안 했는데 뭐.
    - id: s-4808-09
      speaker: Sungho
      english: So what have you been up to all these years?
      korean: 그래서 그동안 어떻게 지냈어?
      notes:
        - phrase: been up to
          meaning: (그동안) 하고 지낸
          explanation: 오랜만에 만난 사람에게 근황을 물을 때 쓰는 단골 표현이에요.
    - id: s-4808-10
      speaker: Gwen
      english: I became a pilot, got married, and got divorced.
      korean: 조종사가 됐고, 결혼했고, 이혼했어.
    - id: s-4808-11
      speaker: Sungho
      english: That's a lot of news for just one sentence.
      korean: 한 문장에 담기엔 소식이 너무 많은데.
    - id: s-4808-12
      speaker: Gwen
      english: What about you? Do you still swear you'll never have kids?
      korean: 넌 어때? 아직도 애는 절대 안 낳겠다고 해?
    - id: s-4808-13
      speaker: Sungho
      english: I'm actually hiding from three of them in the garage.
      korean: 사실 지금 애 셋을 피해서 차고에 숨어 있어.
    - id: s-4808-14
      speaker: Gwen
      english: It sounds like we have a lot to catch up on.
      korean: 우리 밀린 얘기가 많은 것 같다.
      notes:
        - phrase: catch up on
          meaning: 밀린 것을 따라잡다
          explanation: 못다 한 이야기뿐 아니라 밀린 잠이나 일에도 써요.
    - id: s-4808-15
      speaker: Gwen
      english: I'm flying into your city on the ninth, if you're around.
      korean: 9일에 너희 도시로 비행 가는데, 시간 되면 보자.
    - id: s-4808-16
      speaker: Sungho
      english: Come for dinner, and don't you dare forget my jacket.
      korean: 저녁 먹으러 와. 내 재킷 빼먹기만 해 봐.

- id: d-4809
  level: B1
  topic: Friends & Family
  title: It wasn't your news to share
  voices: { Carla: female, Neil: male }
  sentences:
    - id: s-4809-00
      speaker: Carla
      english: Why did Mom just congratulate me on the baby?
      korean: 왜 엄마가 방금 나한테 임신 축하한다고 하시지?
    - id: s-4809-01
      speaker: Neil
      english: I'm really sorry. It just slipped out at lunch.
      korean: 정말 미안해, 점심 먹다가 나도 모르게 튀어나왔어.
      notes:
        - phrase: slipped out
          meaning: (말이) 무심코 나왔다
          explanation: 말을 주어로 삼아서 일부러 한 게 아님을 나타내요.
    - id: s-4809-02
      speaker: Carla
      english: I asked you to keep it to yourself until Sunday.
      korean: 일요일까지는 너만 알고 있으라고 했잖아.
      notes:
        - phrase: keep it to yourself
          meaning: 너만 알고 있어
          explanation: 남에게 옮기지 말라고 부탁할 때 써요.
    - id: s-4809-03
      speaker: Neil
      english: She kept asking why you'd stopped drinking coffee.
      korean: 누나가 왜 커피를 끊었냐고 계속 물어보시잖아.
    - id: s-4809-04
      speaker: Carla
      english: I've been imagining the look on her face for weeks.
      korean: 엄마 표정이 어떨지 몇 주 동안 상상했단 말이야.
    - id: s-4809-05
      speaker: Carla
      english: And now I'll never get to see it.
      korean: 근데 이제 그걸 영영 못 보게 됐잖아.
      notes:
        - phrase: get to see
          meaning: 볼 기회를 얻다
          explanation: get to 뒤에 동사를 쓰면 바라던 일을 할 기회가 생긴다는 뜻이에요.
    - id: s-4809-06
      speaker: Neil
      english: I know I can't fix that, and I feel terrible.
      korean: 돌이킬 수 없는 거 알아. 정말 면목이 없어.
    - id: s-4809-07
      speaker: Neil
      english: But Dad doesn't know yet, and she's promised not to tell him.
      korean: 그래도 아빠는 아직 모르셔. 엄마도 말 안 하기로 하셨고.
    - id: s-4809-08
      speaker: Carla
      english: Then I'm driving over there right now, before she does.
      korean: 그럼 엄마가 말하기 전에 지금 당장 가야겠다.

- id: d-4810
  level: B1
  topic: Friends & Family
  title: Jealous of the new baby
  voices: { Pedro: male, Eunji: female }
  sentences:
    - id: s-4810-00
      speaker: Pedro
      english: Lucas asked me when we're taking the baby back to the hospital.
      korean: 루카스가 아기를 언제 병원에 돌려줄 거냐고 묻더라.
    - id: s-4810-01
      speaker: Eunji
      english: Oh, dear. He's been acting up all week.
      korean: 어머. 걔 이번 주 내내 말썽이야.
      notes:
        - phrase: acting up
          meaning: 말썽을 부리는
          explanation: 아이가 버릇없이 굴 때도, 기계가 말을 안 들을 때도 써요.
    - id: s-4810-02
      speaker: Pedro
      english: Yesterday he wanted to drink his juice from a bottle.
      korean: 어제는 주스를 젖병에 먹겠다고 하더라고.
    - id: s-4810-03
      speaker: Eunji
      english: Well, he had us all to himself for four years.
      korean: 하긴, 4년 동안 우리를 독차지했잖아.
      notes:
        - phrase: all to himself
          meaning: 혼자 독차지하여
          explanation: have와 함께 써서 사람이나 공간을 남과 나누지 않는다는 뜻이에요.
    - id: s-4810-04
      speaker: Eunji
      english: Now every visitor walks right past him to see her.
      korean: 이제는 오는 사람마다 걔를 지나쳐서 아기한테 가니까.
    - id: s-4810-05
      speaker: Pedro
      english: And all I ever say to him is be quiet.
      korean: 나도 걔한테 하는 말이라고는 조용히 하라는 것뿐이고.
    - id: s-4810-06
      speaker: Eunji
      english: Maybe he needs some one-on-one time with each of us.
      korean: 우리랑 각각 단둘이 보내는 시간이 필요한가 봐.
      notes:
        - phrase: one-on-one
          meaning: 일대일의, 단둘의
          explanation: 수업이나 면담의 '맨투맨'도 영어로는 보통 이렇게 말해요.
    - id: s-4810-07
      speaker: Pedro
      english: I could take him to see the trains on Saturday.
      korean: 토요일에 내가 기차 보러 데려가면 되겠다.
    - id: s-4810-08
      speaker: Eunji
      english: Tell him it's only for big kids, and he'll love it.
      korean: 형아들만 가는 거라고 해 줘. 엄청 좋아할 거야.

- id: d-4811
  level: B1
  topic: Friends & Family
  title: The house is too quiet
  voices: { Diane: female, Howard: male }
  sentences:
    - id: s-4811-00
      speaker: Diane
      english: I set the table for three again without thinking.
      korean: 나도 모르게 또 세 사람 상을 차렸네.
      notes:
        - phrase: set the table
          meaning: 상을 차리다
          explanation: 음식을 만드는 게 아니라 접시와 수저를 놓는 일을 말해요.
    - id: s-4811-01
      speaker: Howard
      english: It's only been a week since she left for college.
      korean: 애가 대학 간다고 떠난 지 일주일밖에 안 됐잖아.
    - id: s-4811-02
      speaker: Diane
      english: I used to complain about her music all the time.
      spoken: I yoost to complain about her music all the time.
      korean: 전에는 걔 음악 소리 시끄럽다고 맨날 뭐라고 했는데.
      notes:
        - phrase: used to complain
          meaning: 불평하곤 했다
          explanation: "'used to + 동사원형'은 지금은 하지 않는 예전 습관을 나타내요."
    - id: s-4811-03
      speaker: Diane
      english: Now I can't get used to how quiet it is.
      spoken: Now I can't get yoost to how quiet it is.
      korean: 이제는 이렇게 조용한 게 적응이 안 돼.
      notes:
        - phrase: get used to
          meaning: ~에 익숙해지다
          explanation: 앞에 get이 붙으면 적응한다는 뜻이 되고, 뒤에는 명사나 -ing가 와요.
    - id: s-4811-04
      speaker: Howard
      english: To be honest, I sat in her room for an hour yesterday.
      korean: 솔직히 나도 어제 걔 방에 한 시간 앉아 있었어.
    - id: s-4811-05
      speaker: Diane
      english: You told me you were looking for the scissors.
      korean: 가위 찾는 중이라더니.
    - id: s-4811-06
      speaker: Howard
      english: Do you think it's too soon to call her again?
      korean: 또 전화하기엔 너무 이른가?
    - id: s-4811-07
      speaker: Diane
      english: We promised we'd let her call us first.
      korean: 걔가 먼저 걸 때까지 기다리기로 했잖아.
    - id: s-4811-08
      speaker: Howard
      english: Then let's go for a walk, like we did before she was born.
      korean: 그럼 산책이나 가자. 걔 태어나기 전에 그랬던 것처럼.

- id: d-4812
  level: B1
  topic: Friends & Family
  title: Fourteen hours apart
  voices: { Wes: male, Chaewon: female }
  sentences:
    - id: s-4812-00
      speaker: Wes
      english: Good morning, or I guess it's good night for you.
      korean: 좋은 아침. 아, 거긴 밤이겠구나.
    - id: s-4812-01
      speaker: Chaewon
      english: I'm so tired of doing math every time I call you.
      korean: 전화할 때마다 시차 계산하는 거 너무 지겨워.
      notes:
        - phrase: tired of
          meaning: ~에 질린
          explanation: 몸이 피곤한 tired from과 달리, 되풀이돼서 지겹다는 뜻이에요.
    - id: s-4812-02
      speaker: Wes
      english: We knew long distance wasn't going to be easy.
      korean: 장거리 연애가 쉽지 않을 줄은 알았잖아.
      notes:
        - phrase: long distance
          meaning: 장거리 (연애)
          explanation: "'롱디'라고 줄이면 통하지 않아요. 길게는 long-distance relationship이에요."
    - id: s-4812-03
      speaker: Chaewon
      english: Yes, but we said one year, and it's been almost two.
      korean: 그래, 근데 1년이라고 했는데 벌써 2년이 다 돼 가.
    - id: s-4812-04
      speaker: Wes
      english: Are you saying you want to end things?
      korean: 그만 만나고 싶다는 말이야?
      notes:
        - phrase: Are you saying
          meaning: ~라는 말이야?
          explanation: 상대의 속뜻을 내가 제대로 이해했는지 확인할 때 써요.
    - id: s-4812-05
      speaker: Chaewon
      english: No, I'm saying I need a date on the calendar.
      korean: 아니, 언제까지인지 정해진 날짜가 필요하다는 말이야.
    - id: s-4812-06
      speaker: Wes
      english: My contract ends in March, and I won't sign another one.
      korean: 계약이 3월에 끝나. 연장은 안 할게.
    - id: s-4812-07
      speaker: Chaewon
      english: Even if they offer you a lot more money?
      korean: 돈을 훨씬 더 준다고 해도?
    - id: s-4812-08
      speaker: Wes
      english: Even then. I'd rather have breakfast with you.
      korean: 그래도. 난 자기랑 아침 먹는 게 더 좋아.

- id: d-4813
  level: B1
  topic: Friends & Family
  title: Turning into my mother
  voices: { Val: female, Craig: male }
  sentences:
    - id: s-4813-00
      speaker: Val
      english: I just told the kids to wear jackets because I was cold.
      korean: 방금 내가 춥다고 애들한테 겉옷 입으라고 했어.
    - id: s-4813-01
      speaker: Craig
      english: It's finally happened. You've turned into your mother.
      korean: 드디어 올 게 왔네. 자기 장모님이랑 똑같아졌어.
      notes:
        - phrase: turned into
          meaning: ~로 변했다
          explanation: 전혀 다른 모습이 됐다는 뜻이에요. 부모를 닮아 가는 걸 두고 농담할 때 자주 써요.

- id: d-4814
  level: B1
  topic: Friends & Family
  title: Life as the middle child
  voices: { Lucy: female, Anton: male }
  sentences:
    - id: s-4814-00
      speaker: Lucy
      english: How come there aren't any baby pictures of you in here?
      korean: 여기 왜 네 아기 때 사진은 하나도 없어?
      notes:
        - phrase: How come
          meaning: 어째서
          explanation: Why와 뜻은 같지만 뒤에 평서문 어순이 그대로 와요.
    - id: s-4814-01
      speaker: Anton
      english: I'm the middle child, so my parents were too busy by then.
      korean: 내가 셋 중 둘째라 그때쯤엔 부모님이 너무 바쁘셨거든.
    - id: s-4814-02
      speaker: Lucy
      english: Didn't that bother you when you were growing up?
      korean: 자라면서 서운하지 않았어?
    - id: s-4814-03
      speaker: Anton
      english: Not at all. I got away with everything.
      korean: 전혀. 무슨 짓을 해도 안 걸렸거든.
      notes:
        - phrase: got away with
          meaning: ~하고도 혼나지 않았다
          explanation: 잘못을 하고도 들키거나 벌받지 않고 넘어갔다는 뜻이에요.

- id: d-4815
  level: B1
  topic: Friends & Family
  title: The real time of the reservation
  voices: { Reggie: male, Tina: female }
  sentences:
    - id: s-4815-00
      speaker: Reggie
      english: Sorry to keep you waiting. Did we lose our table?
      korean: 기다리게 해서 미안. 우리 예약 날아갔어?
      notes:
        - phrase: keep you waiting
          meaning: 너를 기다리게 하다
          explanation: 늦게 도착했을 때 Sorry to 뒤에 붙여 한 덩어리로 말해요.
    - id: s-4815-01
      speaker: Tina
      english: No, I told you six thirty, but it's actually at seven.
      korean: 아니, 너한테는 여섯 시 반이라고 했는데 사실 일곱 시야.
    - id: s-4815-02
      speaker: Reggie
      english: Wait, how long have you been doing that to me?
      korean: 잠깐, 언제부터 나한테 그래 온 거야?
    - id: s-4815-03
      speaker: Tina
      english: Ever since you showed up late to your own birthday party.
      korean: 네가 네 생일 파티에 늦게 나타난 뒤로 쭉.
      notes:
        - phrase: showed up
          meaning: 나타났다
          explanation: 약속 자리에 모습을 드러낸다는 뜻으로, arrive보다 구어적이에요.

- id: d-4816
  level: B1
  topic: Friends & Family
  title: Nobody wants to be a third wheel
  voices: { Bianca: female, Jay: male, Stuart: male-2 }
  sentences:
    - id: s-4816-00
      speaker: Bianca
      english: We're going to the night market, so why don't you come along?
      korean: 우리 야시장 갈 건데 너도 같이 갈래?
      notes:
        - phrase: come along
          meaning: 따라오다, 같이 가다
          explanation: 이미 정해진 일정에 함께하자고 권할 때 써요.
    - id: s-4816-01
      speaker: Stuart
      english: Thanks, but I don't want to be a third wheel.
      korean: 고맙지만 커플 사이에 끼고 싶진 않아.
      notes:
        - phrase: a third wheel
          meaning: 커플 사이에 낀 사람
          explanation: 두 바퀴로 충분한데 하나가 더 달렸다는 데서 나온 말이에요.
    - id: s-4816-02
      speaker: Jay
      english: The three of us used to hang out every weekend.
      spoken: The three of us yoost to hang out every weekend.
      korean: 우리 셋이 주말마다 같이 놀았잖아.
    - id: s-4816-03
      speaker: Stuart
      english: That was before you two started feeding each other.
      korean: 그건 너희 둘이 서로 먹여 주기 전 얘기지.
    - id: s-4816-04
      speaker: Bianca
      english: Have we really become one of those couples?
      korean: 우리가 진짜 그런 커플이 됐어?
    - id: s-4816-05
      speaker: Stuart
      english: Last time, I spent the whole evening taking your picture.
      korean: 지난번엔 저녁 내내 너희 사진만 찍어 줬어.
    - id: s-4816-06
      speaker: Jay
      english: Okay, he's got a point, and I'm a little embarrassed.
      korean: 그래, 얘 말이 맞네. 좀 창피하다.
    - id: s-4816-07
      speaker: Bianca
      english: No pictures and no holding hands tonight, we promise.
      korean: 오늘은 사진도 안 찍고 손도 안 잡을게, 약속해.
    - id: s-4816-08
      speaker: Stuart
      english: Then count me in, because I've missed you guys.
      korean: 그럼 나도 갈래. 너희 보고 싶었거든.
      notes:
        - phrase: count me in
          meaning: 나도 끼워 줘
          explanation: 인원에 나도 세어 달라는 뜻이에요. 빠질 때는 count me out이에요.

- id: d-4817
  level: B1
  topic: Friends & Family
  title: Making a friend at forty
  voices: { Martin: male, Leila: female }
  sentences:
    - id: s-4817-00
      speaker: Martin
      english: There's a dad at the playground I really get along with.
      korean: 놀이터에 나랑 말이 진짜 잘 통하는 아빠가 한 명 있어.
      notes:
        - phrase: get along with
          meaning: ~와 잘 맞다
          explanation: 성격이 맞아 사이좋게 지낸다는 뜻이에요.
    - id: s-4817-01
      speaker: Leila
      english: That's great! What's his name, and what does he do?
      korean: 잘됐다! 이름이 뭐야? 무슨 일 한대?
    - id: s-4817-02
      speaker: Martin
      english: I have no idea. I only know him as Zoe's dad.
      korean: 전혀 몰라. 조이 아빠라는 것만 알아.
    - id: s-4817-03
      speaker: Leila
      english: You've been talking for months and you've never asked?
      korean: 몇 달을 얘기했으면서 한 번도 안 물어봤어?
    - id: s-4817-04
      speaker: Martin
      english: It would be awkward to ask at this point.
      korean: 이제 와서 물어보긴 어색하잖아.
      notes:
        - phrase: at this point
          meaning: 이제 와서는
          explanation: 일이 이만큼 진행된 지금 시점을 가리켜요.
    - id: s-4817-05
      speaker: Leila
      english: Just invite him over to watch the game on Sunday.
      korean: 그냥 일요일에 경기 보러 집에 오라고 해.
      notes:
        - phrase: invite him over
          meaning: 집으로 초대하다
          explanation: over가 붙으면 '우리 집으로'라는 뜻이 더해져요.
    - id: s-4817-06
      speaker: Martin
      english: If he says no, I'll have to find a new playground.
      korean: 거절당하면 다른 놀이터를 찾아야 할 텐데.
    - id: s-4817-07
      speaker: Leila
      english: I bet he's having this same conversation with his wife.
      korean: 그 사람도 분명 아내랑 똑같은 얘기 하고 있을걸.
      notes:
        - phrase: I bet
          meaning: 분명 ~일걸
          explanation: 내기를 걸 만큼 확신한다는 뜻의 가벼운 말버릇이에요.
    - id: s-4817-08
      speaker: Martin
      english: Fine, I'll ask him tomorrow while we're pushing the swings.
      korean: 알았어, 내일 그네 밀어 주면서 물어볼게.

- id: d-4818
  level: B1
  topic: Friends & Family
  title: Who is Mom's favorite?
  voices: { Joel: male, Mom: female, Ricky: male-2 }
  sentences:
    - id: s-4818-00
      speaker: Joel
      english: Mom, we need you to settle an argument for us.
      korean: 엄마, 저희 말싸움 좀 판가름해 주세요.
      notes:
        - phrase: settle an argument
          meaning: 논쟁을 결판내다
          explanation: 제삼자에게 누가 맞는지 가려 달라고 할 때 써요.
    - id: s-4818-01
      speaker: Ricky
      english: Which one of us has always been your favorite?
      korean: 저희 중에 누구를 제일 예뻐하셨어요?
    - id: s-4818-02
      speaker: Mom
      english: You're both in your thirties, and you're still asking me this?
      korean: 둘 다 삼십 대인데 아직도 그걸 묻니?
      notes:
        - phrase: in your thirties
          meaning: 삼십 대인
          explanation: 나이대는 소유격과 복수형으로 말해요. 초반은 early, 후반은 late를 넣어요.
    - id: s-4818-03
      speaker: Joel
      english: It's obviously Ricky, because he never had to do any chores.
      korean: 보나 마나 리키죠. 쟤는 집안일을 한 번도 안 했잖아요.
      notes:
        - phrase: chores
          meaning: 집안일
          explanation: 설거지나 청소처럼 늘 해야 하는 자잘한 일이에요. '초어즈'로 읽어요.
    - id: s-4818-04
      speaker: Ricky
      english: Are you serious? I wore your hand-me-downs until I was eighteen.
      korean: 진심이야? 난 열여덟 살까지 형 옷 물려 입었어.
      notes:
        - phrase: hand-me-downs
          meaning: 물려받은 옷
          explanation: 물려준다는 뜻의 hand down에서 나온 명사예요.
    - id: s-4818-05
      speaker: Joel
      english: I had to be home by nine, and you had no rules.
      korean: 난 아홉 시까지 들어와야 했는데 넌 규칙도 없었잖아.
    - id: s-4818-06
      speaker: Mom
      english: That's because you wore me out before he was born.
      korean: 그건 얘 태어나기도 전에 네가 내 진을 다 빼 놔서 그래.
      notes:
        - phrase: wore me out
          meaning: 나를 지치게 했다
          explanation: 옷이 닳듯 기운을 다 쓰게 만들었다는 뜻이에요.
    - id: s-4818-07
      speaker: Ricky
      english: Anyway, I already know the answer, because she told me once.
      korean: 어쨌든 난 답을 알아. 엄마가 예전에 말해 주셨거든.
    - id: s-4818-08
      speaker: Ricky
      english: When I broke my arm, she said I was her favorite.
      korean: 내 팔 부러졌을 때 내가 제일 좋다고 하셨어.
    - id: s-4818-09
      speaker: Joel
      english: She told me the same thing when I failed my driving test.
      korean: 나 운전면허 떨어졌을 때도 똑같이 말씀하셨는데.
    - id: s-4818-10
      speaker: Ricky
      english: Did she make you promise not to tell me?
      korean: 나한테는 말 안 하기로 약속하라고 하셨어?
    - id: s-4818-11
      speaker: Joel
      english: Yes, and I've felt guilty about it for fifteen years.
      korean: 응, 그래서 15년 동안 너한테 미안했다고.
    - id: s-4818-12
      speaker: Mom
      english: Well, I meant it both times I said it.
      korean: 뭐, 두 번 다 진심이었어.
      notes:
        - phrase: meant it
          meaning: 진심이었다
          explanation: mean it은 빈말이나 농담이 아니라는 뜻이에요.
    - id: s-4818-13
      speaker: Joel
      english: How can it possibly be true both times?
      korean: 어떻게 두 번 다 진심일 수가 있어요?
    - id: s-4818-14
      speaker: Mom
      english: My favorite is whoever needs me most that day.
      korean: 그날 엄마가 제일 필요한 자식이 제일 예쁜 법이야.
    - id: s-4818-15
      speaker: Ricky
      english: That's such a good answer that I can't even argue.
      korean: 너무 명답이라 반박도 못 하겠네요.
    - id: s-4818-16
      speaker: Mom
      english: And tonight, it's whoever does these dishes.
      korean: 그리고 오늘 밤엔 이 설거지 하는 자식이고.

- id: d-4819
  level: B1
  topic: Friends & Family
  title: The truth about the garage door
  voices: { Robin: female, Dad: male }
  sentences:
    - id: s-4819-00
      speaker: Robin
      english: Dad, there's something I've been meaning to tell you.
      korean: 아빠, 전부터 말씀드리려던 게 있어요.
      notes:
        - phrase: I've been meaning to
          meaning: 전부터 ~하려고 했다
          explanation: 마음만 먹고 계속 못 하고 있던 일을 꺼낼 때 써요.
    - id: s-4819-01
      speaker: Robin
      english: Remember when someone backed into the garage door years ago?
      korean: 예전에 누가 후진하다 차고 문 박은 거 기억나세요?
    - id: s-4819-02
      speaker: Dad
      english: You mean the delivery driver that nobody else ever saw?
      korean: 너 말고는 아무도 못 본 그 배달 기사 말이냐?
    - id: s-4819-03
      speaker: Robin
      english: I made him up, because it was actually me.
      korean: 그 사람 제가 지어낸 거예요. 사실 저였어요.
      notes:
        - phrase: made him up
          meaning: 그 사람을 지어냈다
          explanation: make up은 없는 이야기나 핑계를 꾸며 낸다는 뜻으로도 써요.
    - id: s-4819-04
      speaker: Dad
      english: I know, I was watching from the kitchen window.
      korean: 안다. 부엌 창문으로 보고 있었어.
    - id: s-4819-05
      speaker: Robin
      english: You've known for twelve years and never said anything?
      korean: 12년 동안 아시면서 아무 말씀도 안 하신 거예요?
    - id: s-4819-06
      speaker: Dad
      english: You looked so scared that I figured you'd learned your lesson.
      korean: 하도 겁먹은 얼굴이길래 정신 차렸겠거니 했지.
      notes:
        - phrase: learned your lesson
          meaning: 따끔하게 배웠다
          explanation: 실수로 혼이 나서 다시는 안 그러게 됐다는 뜻이에요.
    - id: s-4819-07
      speaker: Robin
      english: I washed your car every week that whole summer.
      korean: 저 그해 여름 내내 매주 아빠 차 닦았잖아요.
    - id: s-4819-08
      speaker: Dad
      english: Yes, that was the other reason I kept quiet.
      korean: 그래, 그게 입 다물고 있던 또 다른 이유였지.

- id: d-4820
  level: B1
  topic: Friends & Family
  title: Dad has too much free time
  voices: { Ivan: male, Mei: female }
  sentences:
    - id: s-4820-00
      speaker: Ivan
      english: Has Dad been calling you a lot since he retired?
      korean: 아빠 은퇴하시고 나서 너한테도 전화 많이 하셔?
    - id: s-4820-01
      speaker: Mei
      english: Three times yesterday, and once was just to describe a bird.
      korean: 어제만 세 번. 한 번은 그냥 새 생김새 설명하시려고.
    - id: s-4820-02
      speaker: Ivan
      english: He came over and rearranged all the tools in my garage.
      korean: 우리 집에 오셔서는 차고 공구를 전부 다시 정리하셨어.
    - id: s-4820-03
      speaker: Mei
      english: Mom says he's driving her crazy at home, too.
      korean: 엄마도 집에서 아빠 때문에 미치겠다고 하셔.
      notes:
        - phrase: driving her crazy
          meaning: 미치게 만드는
          explanation: 여기서 drive는 사람을 어떤 상태로 몰아간다는 뜻이에요.
    - id: s-4820-04
      speaker: Ivan
      english: He worked for forty years, and now nobody needs him.
      korean: 40년을 일하셨는데 이제 찾는 사람이 없잖아.
    - id: s-4820-05
      speaker: Mei
      english: When you put it that way, I feel awful.
      korean: 그렇게 말하니까 마음이 너무 안 좋다.
      notes:
        - phrase: put it that way
          meaning: 그렇게 표현하다
          explanation: put에는 말로 표현한다는 뜻이 있어요. 듣고 보니 생각이 달라질 때 써요.
    - id: s-4820-06
      speaker: Mei
      english: Come to think of it, I could use some new bookshelves.
      korean: 그러고 보니 나 책장이 새로 있으면 좋겠는데.
      notes:
        - phrase: could use
          meaning: ~이 있으면 좋겠다
          explanation: need를 부드럽게 돌려 말하는 표현이에요.
    - id: s-4820-07
      speaker: Ivan
      english: If you ask him, he'll be there by seven tomorrow morning.
      korean: 부탁드리면 내일 아침 일곱 시면 와 계실걸.
    - id: s-4820-08
      speaker: Mei
      english: That's him calling now, so I'll ask right away.
      korean: 마침 전화 오네. 바로 여쭤볼게.

- id: d-4821
  level: B1
  topic: Friends & Family
  title: The wrong color cup
  voices: { Sharon: female, Emilio: male }
  sentences:
    - id: s-4821-00
      speaker: Sharon
      english: Why is our son lying face down on the kitchen floor?
      korean: 우리 아들은 왜 부엌 바닥에 엎어져 있어?
    - id: s-4821-01
      speaker: Emilio
      english: He's throwing a tantrum because I gave him the blue cup.
      korean: 내가 파란 컵을 줬다고 떼쓰는 중이야.
      notes:
        - phrase: throwing a tantrum
          meaning: 떼를 쓰는
          explanation: 아이가 울고불고 성질을 부리는 걸 말하고, 동사는 throw나 have를 써요.
    - id: s-4821-02
      speaker: Sharon
      english: But isn't that the one he asked for?
      korean: 그거 쟤가 달라고 한 컵 아니야?
    - id: s-4821-03
      speaker: Emilio
      english: It is, and pointing that out only made things worse.
      korean: 맞아. 그걸 짚어 줬더니 더 난리가 났어.
    - id: s-4821-04
      speaker: Sharon
      english: He's probably just tired, so I'll put him down for a nap.
      korean: 그냥 피곤해서 그럴 거야. 내가 낮잠 재울게.

- id: d-4822
  level: B1
  topic: Friends & Family
  title: A proposal on the big screen
  voices: { Tony: male, Farah: female }
  sentences:
    - id: s-4822-00
      speaker: Tony
      english: I'm going to propose to your sister, and I need your opinion.
      korean: 너희 언니한테 청혼하려는데 네 의견이 필요해.
      notes:
        - phrase: propose to
          meaning: ~에게 청혼하다
          explanation: 상대 앞에 to가 꼭 필요해요. 명사 '프러포즈'는 proposal이에요.
    - id: s-4822-01
      speaker: Farah
      english: It's about time! What do you have in mind?
      korean: 드디어! 어떻게 할 생각인데?
      notes:
        - phrase: It's about time
          meaning: 진작 그랬어야지
          explanation: 오래 기다린 일이 마침내 일어났을 때 하는 말이에요.
    - id: s-4822-02
      speaker: Tony
      english: I was thinking of the big screen at a baseball game.
      korean: 야구장 전광판으로 할까 생각 중이었어.
    - id: s-4822-03
      speaker: Farah
      english: Please tell me you haven't paid for that yet.
      korean: 제발 아직 돈은 안 냈다고 해 줘.
    - id: s-4822-04
      speaker: Farah
      english: She hides in the bathroom when waiters sing on her birthday.
      korean: 언니는 생일에 직원들이 노래만 불러 줘도 화장실에 숨어.
    - id: s-4822-05
      speaker: Tony
      english: I just want it to be something she'll never forget.
      korean: 그냥 평생 못 잊을 걸 해 주고 싶어서.
    - id: s-4822-06
      speaker: Farah
      english: Then take her to the beach where you had your first date.
      korean: 그럼 둘이 첫 데이트 했던 바닷가에 데려가.
    - id: s-4822-07
      speaker: Tony
      english: Just the two of us? Won't that seem too simple?
      korean: 우리 둘이서만? 너무 소박해 보이지 않을까?
    - id: s-4822-08
      speaker: Farah
      english: Trust me, she still has a shell from that day.
      korean: 내 말 믿어. 언니 그날 주운 조개껍데기 아직도 갖고 있어.
      notes:
        - phrase: Trust me
          meaning: 내 말 믿어
          explanation: 내가 잘 아는 일이니 조언대로 하라고 할 때 써요.

- id: d-4823
  level: B1
  topic: Friends & Family
  title: Drop me off at the corner
  voices: { Kayla: female, Dad: male }
  sentences:
    - id: s-4823-00
      speaker: Kayla
      english: Could you drop me off here instead of at the door?
      korean: 문 앞 말고 여기서 내려 주시면 안 돼요?
      notes:
        - phrase: drop me off
          meaning: 나를 내려 주다
          explanation: 차로 데려다줄 때 써요. me는 반드시 drop과 off 사이에 넣어요.
    - id: s-4823-01
      speaker: Dad
      english: Are you embarrassed to be seen with your own father?
      korean: 아빠랑 같이 있는 걸 보이는 게 창피하니?
    - id: s-4823-02
      speaker: Kayla
      english: Last time, you rolled down the window and sang to my friends.
      korean: 지난번에 창문 내리고 제 친구들한테 노래 부르셨잖아요.
    - id: s-4823-03
      speaker: Dad
      english: Fair enough. I'll pick you up at this corner at nine.
      korean: 그럴 만하네. 아홉 시에 이 모퉁이로 데리러 올게.

- id: d-4824
  level: B1
  topic: Friends & Family
  title: A seat for an imaginary friend
  voices: { Judy: female, Hassan: male }
  sentences:
    - id: s-4824-00
      speaker: Judy
      english: Sorry, that chair is taken. Mr. Pickles is sitting there.
      korean: 미안, 그 의자 자리 있어. 피클스 씨가 앉아 있거든.
      notes:
        - phrase: is taken
          meaning: 자리 주인이 있다
          explanation: 빈자리인지 물을 때는 Is this seat taken?이라고 해요.
    - id: s-4824-01
      speaker: Hassan
      english: Should I be worried that I can't see anybody?
      korean: 내 눈엔 아무도 안 보이는데 걱정해야 되는 거야?
    - id: s-4824-02
      speaker: Judy
      english: He's my daughter's imaginary friend, so just play along.
      korean: 우리 딸 상상 속 친구야. 그냥 맞춰 줘.
      notes:
        - phrase: play along
          meaning: 장단을 맞춰 주다
          explanation: 사실이 아닌 걸 알면서도 모르는 척 어울려 줄 때 써요.
    - id: s-4824-03
      speaker: Hassan
      english: Excuse me, sir, I didn't notice you sitting there.
      korean: 실례했습니다, 선생님. 앉아 계신 걸 못 봤네요.

- id: d-4825
  level: B1
  topic: Friends & Family
  title: What to call my stepdad
  voices: { Maddie: female, Glenn: male }
  sentences:
    - id: s-4825-00
      speaker: Maddie
      english: Can I ask you something without making it weird?
      korean: 분위기 어색해지지 않게 뭐 하나 여쭤봐도 돼요?
    - id: s-4825-01
      speaker: Glenn
      english: You can try, but I can't make any promises.
      korean: 해 봐. 장담은 못 하겠다만.
    - id: s-4825-02
      speaker: Maddie
      english: I called you my dad at practice today by accident.
      korean: 오늘 연습 때 저도 모르게 아저씨를 우리 아빠라고 했어요.
    - id: s-4825-03
      speaker: Maddie
      english: And then I realized I didn't want to correct it.
      korean: 그런데 그걸 고쳐 말하고 싶지 않더라고요.
    - id: s-4825-04
      speaker: Glenn
      english: You know I've never tried to take your father's place.
      korean: 내가 네 아버지 자리를 대신하려 한 적 없는 건 알지?
      notes:
        - phrase: take your father's place
          meaning: 아버지 자리를 대신하다
          explanation: 소유격이 들어가면 '대신하다'예요. 그냥 take place는 '열리다'예요.
    - id: s-4825-05
      speaker: Maddie
      english: I know, but you've been there for me since I was six.
      korean: 알아요, 그래도 여섯 살 때부터 늘 제 곁에 계셨잖아요.
      notes:
        - phrase: been there for me
          meaning: 내 곁을 지켜 줬다
          explanation: 실제 장소가 아니라 필요할 때 의지가 되어 줬다는 뜻이에요.
    - id: s-4825-06
      speaker: Maddie
      english: So would you mind if I called you that sometimes?
      korean: 그래서 가끔 그렇게 불러도 괜찮을까요?
      notes:
        - phrase: would you mind if
          meaning: ~해도 괜찮을까요?
          explanation: mind는 '꺼리다'라서 허락할 때는 Not at all처럼 부정으로 답해요.
    - id: s-4825-07
      speaker: Glenn
      english: Not at all. Nothing would make me happier.
      korean: 괜찮고말고. 그보다 기쁜 일이 어디 있겠니.
    - id: s-4825-08
      speaker: Maddie
      english: Okay, good. The light's green, by the way, Dad.
      korean: 네, 다행이다. 그런데 초록불이에요, 아빠.

- id: d-4826
  level: B1
  topic: Friends & Family
  title: My emergency contact
  voices: { Yusuf: male, Colleen: female }
  sentences:
    - id: s-4826-00
      speaker: Yusuf
      english: I put you down as my emergency contact, if that's all right.
      korean: 비상 연락처에 네 이름 적었는데 괜찮지?
      notes:
        - phrase: put you down as
          meaning: 너를 ~로 적다
          explanation: 서류나 명단에 이름을 올린다는 뜻이에요.
    - id: s-4826-01
      speaker: Colleen
      english: Of course, but wouldn't you rather choose someone in your family?
      korean: 물론이지, 근데 가족 중에서 고르는 게 낫지 않아?
    - id: s-4826-02
      speaker: Yusuf
      english: On this side of the ocean, you are my family.
      korean: 바다 이쪽에서는 네가 내 가족이야.

- id: d-4827
  level: B1
  topic: Friends & Family
  title: Advice or just listening?
  voices: { Audrey: female, Jin: male }
  sentences:
    - id: s-4827-00
      speaker: Audrey
      english: You won't believe what my sister said to me this time.
      korean: 우리 언니가 이번엔 나한테 뭐라고 했는지 알아?
    - id: s-4827-01
      speaker: Jin
      english: Before you start, do you want advice, or should I just listen?
      korean: 시작하기 전에, 조언이 필요해, 아니면 그냥 들어 줄까?
    - id: s-4827-02
      speaker: Audrey
      english: I just need to vent, so please be on my side.
      korean: 그냥 하소연 좀 하고 싶으니까 내 편 들어 줘.
      notes:
        - phrase: vent
          meaning: 하소연하다
          explanation: 환기구로 공기를 빼듯 쌓인 감정을 말로 쏟아 낸다는 뜻이에요.
    - id: s-4827-03
      speaker: Jin
      english: Got it. Whatever she said, she was completely wrong.
      korean: 알았어. 뭐라고 했든 언니가 완전히 잘못했네.

- id: d-4828
  level: B1
  topic: Friends & Family
  title: The only one without an invitation
  voices: { Mom: female, Toby: male }
  sentences:
    - id: s-4828-00
      speaker: Mom
      english: You've barely touched your dinner, so something must be wrong.
      korean: 저녁에 손도 거의 안 댄 걸 보니 무슨 일이 있구나.
      notes:
        - phrase: barely touched
          meaning: 거의 손대지 않았다
          explanation: 음식을 먹는 둥 마는 둥 했을 때 쓰는 표현이에요.
    - id: s-4828-01
      speaker: Toby
      english: Jake's having a birthday party, and I wasn't invited.
      korean: 제이크가 생일 파티 하는데 저는 초대 못 받았어요.
    - id: s-4828-02
      speaker: Mom
      english: Oh, that really hurts. How did you find out?
      korean: 저런, 정말 속상하겠다. 어떻게 알게 됐어?
      notes:
        - phrase: find out
          meaning: 알게 되다
          explanation: 몰랐던 사실을 알게 되는 순간은 know가 아니라 find out이에요.
    - id: s-4828-03
      speaker: Toby
      english: Everyone was talking about it on the way home.
      korean: 집에 오는 길에 다들 그 얘기만 했어요.
    - id: s-4828-04
      speaker: Mom
      english: Would it help if I called his mother?
      korean: 엄마가 걔 엄마한테 전화해 보면 도움이 될까?
    - id: s-4828-05
      speaker: Toby
      english: No! I don't want to go if he's forced to ask me.
      korean: 싫어요! 억지로 부르는 거면 가고 싶지 않아요.
    - id: s-4828-06
      speaker: Mom
      english: That makes sense, and I'd feel the same way.
      korean: 그럴 만해. 엄마라도 그랬을 거야.
      notes:
        - phrase: makes sense
          meaning: 이해가 된다
          explanation: 상대의 생각이 이치에 맞는다고 인정해 줄 때 써요.
    - id: s-4828-07
      speaker: Toby
      english: Marcus wasn't invited either, and he looked pretty sad.
      korean: 마커스도 초대 못 받았는데 되게 슬퍼 보였어요.
    - id: s-4828-08
      speaker: Toby
      english: Do you think he could come over that day?
      korean: 그날 걔 우리 집에 오라고 해도 될까요?
    - id: s-4828-09
      speaker: Mom
      english: I think that's the best idea I've heard all week.
      korean: 이번 주에 들은 것 중에 제일 좋은 생각인데.

- id: d-4829
  level: B1
  topic: Friends & Family
  title: Stuck between two friends
  voices: { Nico: male, Faith: female, Warren: male-2 }
  sentences:
    - id: s-4829-00
      speaker: Nico
      english: Faith, please tell Warren that I'm still not speaking to him.
      korean: 페이스, 나 아직 워런이랑 말 안 한다고 좀 전해 줘.
      notes:
        - phrase: not speaking to
          meaning: ~와 말을 안 하는
          explanation: 싸워서 일부러 대화를 끊은 상태를 진행형으로 나타내요.
    - id: s-4829-01
      speaker: Faith
      english: He's sitting right across from you, so I think he heard.
      korean: 바로 네 맞은편에 앉아 있으니까 들었을 것 같은데.
    - id: s-4829-02
      speaker: Warren
      english: Tell Nico that it was a joke and he's overreacting.
      korean: 니코한테 농담이었는데 오버하는 거라고 전해 줘.
      notes:
        - phrase: overreacting
          meaning: 과민 반응하는
          explanation: "'오버한다'를 over만으로 말하면 통하지 않아요."
    - id: s-4829-03
      speaker: Faith
      english: No, I'm done passing messages between two grown men.
      korean: 싫어, 다 큰 남자 둘 사이에서 말 전하는 건 이제 안 해.
    - id: s-4829-04
      speaker: Faith
      english: I'm getting coffee, and you have five minutes to work it out.
      korean: 나 커피 사 올 테니까 5분 안에 둘이 풀어.
    - id: s-4829-05
      speaker: Nico
      english: You made fun of my accent in front of my girlfriend.
      korean: 너 내 여자 친구 앞에서 내 억양 갖고 놀렸잖아.
      notes:
        - phrase: made fun of
          meaning: ~을 놀렸다
          explanation: 상대를 웃음거리로 만든다는 뜻이에요. 즐겁게 논다는 have fun과 달라요.
    - id: s-4829-06
      speaker: Warren
      english: You always laugh, so I didn't know it bothered you.
      korean: 네가 늘 웃길래 기분 나쁜 줄 몰랐어.
    - id: s-4829-07
      speaker: Nico
      english: I laugh because it's easier than saying something.
      korean: 뭐라고 하는 것보다 웃는 게 편하니까 웃은 거야.
    - id: s-4829-08
      speaker: Warren
      english: Then I owe you an apology for more than one night.
      korean: 그럼 그날 일만 사과해서 될 게 아니네.

- id: d-4830
  level: B1
  topic: Friends & Family
  title: Why they call me Toast
  voices: { Elena: female, Curtis: male }
  sentences:
    - id: s-4830-00
      speaker: Elena
      english: Why do all your old friends call you Toast?
      korean: 왜 자기 옛날 친구들은 다 자기를 토스트라고 불러?
    - id: s-4830-01
      speaker: Curtis
      english: I fell asleep on the beach once, and the name stuck.
      korean: 해변에서 한 번 잠들었다가 그 별명이 굳어 버렸어.
      notes:
        - phrase: the name stuck
          meaning: 그 이름이 굳어졌다
          explanation: stick은 달라붙는다는 뜻이라 별명이 떨어지지 않고 남았을 때 써요.
    - id: s-4830-02
      speaker: Elena
      english: That's it? You got a sunburn one time?
      korean: 그게 다야? 햇볕에 딱 한 번 탔다고?
    - id: s-4830-03
      speaker: Curtis
      english: Only on one side, and they'll never let me forget it.
      korean: 한쪽 면만 탔거든. 걔들은 평생 그걸로 놀릴 거야.

- id: d-4831
  level: B1
  topic: Friends & Family
  title: Mom brings out the photo album
  voices: { Mom: female, Dylan: male }
  sentences:
    - id: s-4831-00
      speaker: Dylan
      english: Mom, why is that photo album on the coffee table?
      korean: 엄마, 저 앨범이 왜 탁자 위에 나와 있어요?
    - id: s-4831-01
      speaker: Mom
      english: I thought your girlfriend might like to look through it.
      korean: 네 여자 친구가 넘겨 보고 싶어 할까 해서.
      notes:
        - phrase: look through
          meaning: 훑어보다
          explanation: 앨범이나 서류를 처음부터 죽 넘겨 본다는 뜻이에요.
    - id: s-4831-02
      speaker: Dylan
      english: We've only been going out for two months.
      korean: 저희 사귄 지 두 달밖에 안 됐어요.
      notes:
        - phrase: going out
          meaning: 사귀는
          explanation: 두 사람을 주어로 기간과 함께 말하면 외출이 아니라 연애를 뜻해요.
    - id: s-4831-03
      speaker: Mom
      english: Then she deserves to know what she's getting into.
      korean: 그럼 어떤 애랑 엮이는 건지 알 권리가 있지.
    - id: s-4831-04
      speaker: Dylan
      english: At least take out the one of me in the bathtub.
      korean: 적어도 욕조에서 찍은 사진은 빼 주세요.
    - id: s-4831-05
      speaker: Mom
      english: All right, as long as I can keep the dancing carrot.
      korean: 알았어, 춤추는 당근 사진은 놔둬도 된다면.
      notes:
        - phrase: as long as
          meaning: ~하기만 한다면
          explanation: 길이가 아니라 조건을 나타내요. 양보하면서 단서를 달 때 좋아요.
    - id: s-4831-06
      speaker: Dylan
      english: I really like her, Mom, so please go easy on me.
      korean: 엄마, 저 걔 진짜 좋아하니까 살살 좀 해 주세요.
    - id: s-4831-07
      speaker: Mom
      english: You've never said that about anyone before.
      korean: 네가 누구를 두고 그런 말 하는 건 처음이구나.
    - id: s-4831-08
      speaker: Mom
      english: Put it back on the shelf, and we'll save it for next time.
      korean: 도로 꽂아 둬. 다음번을 위해 아껴 두자.
