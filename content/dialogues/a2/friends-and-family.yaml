- id: d-4700
  level: A2
  topic: Friends & Family
  title: How we met
  voices: { Colin: male-2, Jenna: female, Hyun: male }
  sentences:
    - id: s-4700-00
      speaker: Colin
      english: So how did you two meet?
      korean: 그래서 둘은 어떻게 만났어?
    - id: s-4700-01
      speaker: Jenna
      english: He stole my umbrella at the library.
      korean: 이 사람이 도서관에서 내 우산을 훔쳐 갔어.
    - id: s-4700-02
      speaker: Hyun
      english: I didn't steal it. I took it by mistake.
      korean: 훔친 거 아니야. 실수로 가져간 거지.
      notes:
        - phrase: by mistake
          meaning: 실수로
          explanation: 잘못 알고 한 일에 써요. '일부러'는 on purpose예요.
    - id: s-4700-03
      speaker: Jenna
      english: I ran after him in the rain.
      korean: 내가 비를 맞으면서 쫓아갔지.
      notes:
        - phrase: ran after
          meaning: ~를 뒤쫓아 갔다
          explanation: after는 시간뿐 아니라 누군가의 '뒤를 따라'라는 뜻으로도 써요.
    - id: s-4700-04
      speaker: Hyun
      english: She was all wet, so I bought her a coffee.
      korean: 홀딱 젖었길래 내가 커피를 샀어.
    - id: s-4700-05
      speaker: Jenna
      english: And we talked until the place closed.
      korean: 그러고는 가게 문 닫을 때까지 얘기했어.
    - id: s-4700-06
      speaker: Colin
      english: Did the two umbrellas look the same?
      korean: 우산 두 개가 똑같이 생겼었어?
    - id: s-4700-07
      speaker: Hyun
      english: Actually, I didn't have an umbrella that day.
      korean: 사실 난 그날 우산이 없었어.
      notes:
        - phrase: Actually
          meaning: 사실은
          explanation: 상대가 알던 것과 다른 사실을 꺼낼 때 앞에 붙여요.
    - id: s-4700-08
      speaker: Jenna
      english: What? You never told me that!
      korean: 뭐? 그런 말 한 적 없잖아!

- id: d-4701
  level: A2
  topic: Friends & Family
  title: Mom's blue vase
  voices: { Mom: female, Ethan: male }
  sentences:
    - id: s-4701-00
      speaker: Mom
      english: What happened to my blue vase?
      korean: 엄마 파란 꽃병 어떻게 된 거니?
      notes:
        - phrase: What happened to
          meaning: ~이 어떻게 된 거야?
          explanation: 물건이 망가졌거나 안 보일 때 써요. 대상은 to 뒤에 넣어요.
    - id: s-4701-01
      speaker: Ethan
      english: It fell off the table by itself.
      korean: 저절로 탁자에서 떨어졌어요.
      notes:
        - phrase: by itself
          meaning: 저절로
          explanation: 아무도 건드리지 않았다는 뜻이에요. by myself는 '나 혼자서'예요.
    - id: s-4701-02
      speaker: Mom
      english: Then why is your baseball on the floor?
      korean: 그럼 네 야구공은 왜 바닥에 있는데?
    - id: s-4701-03
      speaker: Ethan
      english: Okay, the ball helped a little. I'm sorry.
      korean: 네, 공이 조금 거들긴 했어요. 죄송해요.

- id: d-4702
  level: A2
  topic: Friends & Family
  title: Before meeting her parents
  voices: { Daniel: male, Erin: female }
  sentences:
    - id: s-4702-00
      speaker: Daniel
      english: Wait, don't ring the bell yet.
      korean: 잠깐, 아직 초인종 누르지 마.
    - id: s-4702-01
      speaker: Erin
      english: What's the matter? Your hands are shaking.
      korean: 왜 그래? 손을 떨고 있잖아.
    - id: s-4702-02
      speaker: Daniel
      english: What if your parents don't like me?
      korean: 부모님이 나를 마음에 안 들어 하시면 어떡해?
      notes:
        - phrase: What if
          meaning: ~하면 어떡하지?
          explanation: 걱정되는 상황을 뒤에 문장으로 이어 붙여요.
    - id: s-4702-03
      speaker: Erin
      english: Relax. They're going to love you.
      korean: 긴장 풀어. 분명히 좋아하실 거야.
    - id: s-4702-04
      speaker: Daniel
      english: What should I call your father?
      korean: 아버님은 뭐라고 불러야 돼?
      notes:
        - phrase: What should I call
          meaning: ~를 뭐라고 불러야 해?
          explanation: 호칭을 물을 때는 How가 아니라 What으로 시작해요.
    - id: s-4702-05
      speaker: Erin
      english: Just call him Bill. Everyone does.
      korean: 그냥 빌이라고 불러. 다들 그래.
    - id: s-4702-06
      speaker: Daniel
      english: I can't use his first name!
      korean: 어떻게 아버님 이름을 막 불러!
    - id: s-4702-07
      speaker: Erin
      english: Then start with Mr. Walsh.
      korean: 그럼 처음에는 미스터 월시라고 해.
    - id: s-4702-08
      speaker: Daniel
      english: Okay. What does he like to talk about?
      korean: 알았어. 무슨 얘기 하는 걸 좋아하셔?
    - id: s-4702-09
      speaker: Erin
      english: Ask about his boat, and he'll talk for hours.
      korean: 배에 대해 여쭤봐. 그럼 몇 시간이고 얘기하실걸.
      notes:
        - phrase: for hours
          meaning: 몇 시간이고
          explanation: 숫자 없이 복수형만 쓰면 아주 오래라는 느낌을 줘요.
    - id: s-4702-10
      speaker: Daniel
      english: And will your mom like these flowers?
      korean: 어머님은 이 꽃 좋아하실까?
    - id: s-4702-11
      speaker: Erin
      english: Yes, yellow is her favorite color.
      korean: 응, 노란색을 제일 좋아하셔.
    - id: s-4702-12
      speaker: Erin
      english: But her chicken is always a little dry.
      korean: 근데 엄마 닭 요리는 늘 좀 퍽퍽해.
      notes:
        - phrase: dry
          meaning: 퍽퍽한
          explanation: 고기나 빵에 촉촉함이 없을 때 써요. 육즙이 많으면 juicy예요.
    - id: s-4702-13
      speaker: Daniel
      english: Got it. I'll ask for more anyway.
      korean: 알았어. 그래도 더 달라고 할게.
      notes:
        - phrase: Got it
          meaning: 알았어
          explanation: 설명을 이해했다는 뜻이에요. 이어서 '가릿'처럼 말해요.
    - id: s-4702-14
      speaker: Erin
      english: Perfect. Are you ready now?
      korean: 완벽해. 이제 준비됐어?
    - id: s-4702-15
      speaker: Daniel
      english: Can I have five more minutes?
      korean: 5분만 더 있다가 들어가면 안 돼?
    - id: s-4702-16
      speaker: Erin
      english: I don't think so. Look at the window.
      korean: 안 될 것 같은데. 창문 좀 봐.
    - id: s-4702-17
      speaker: Daniel
      english: Oh, no. Are they waving at us?
      korean: 이런. 우리한테 손 흔드시는 거야?

- id: d-4703
  level: A2
  topic: Friends & Family
  title: Too tired to go out
  voices: { Nadia: female, Greg: male }
  sentences:
    - id: s-4703-00
      speaker: Nadia
      english: Greg, I can't make it tonight.
      korean: 그레그, 나 오늘 밤에 못 가겠어.
      notes:
        - phrase: can't make it
          meaning: (약속에) 못 가다
          explanation: make it은 모임이나 약속에 참석한다는 뜻이에요.
    - id: s-4703-01
      speaker: Greg
      english: Oh, no. Did something happen?
      korean: 저런. 무슨 일 있었어?
    - id: s-4703-02
      speaker: Nadia
      english: Not really. I'm just really tired.
      korean: 그런 건 아니고. 그냥 너무 피곤해.
    - id: s-4703-03
      speaker: Nadia
      english: I feel bad because I canceled last time, too.
      korean: 지난번에도 내가 취소해서 미안하네.
      notes:
        - phrase: feel bad
          meaning: 미안하다, 마음이 안 좋다
          explanation: "'기분 나쁘다'보다는 미안하거나 안쓰러운 마음을 나타낼 때가 많아요."
    - id: s-4703-04
      speaker: Greg
      english: Can I tell you something?
      korean: 뭐 하나 말해도 돼?
    - id: s-4703-05
      speaker: Greg
      english: I'm already in my pajamas.
      korean: 나 벌써 잠옷 입고 있어.
    - id: s-4703-06
      speaker: Nadia
      english: So you didn't want to go either?
      korean: 그럼 너도 가기 싫었던 거야?
      notes:
        - phrase: either
          meaning: ~도 (아니다)
          explanation: 부정문에서 '~도'는 too 대신 either를 써요.
    - id: s-4703-07
      speaker: Greg
      english: I was just going to call you.
      korean: 안 그래도 전화하려던 참이었어.
    - id: s-4703-08
      speaker: Nadia
      english: Then let's rest tonight and have lunch on Sunday.
      korean: 그럼 오늘 밤엔 쉬고 일요일에 점심 먹자.

- id: d-4704
  level: A2
  topic: Friends & Family
  title: Home an hour late
  voices: { Dad: male, Chloe: female }
  sentences:
    - id: s-4704-00
      speaker: Dad
      english: Do you know what time it is?
      korean: 지금 몇 시인지 아니?
    - id: s-4704-01
      speaker: Chloe
      english: Dad! Why are you still up?
      korean: 아빠! 왜 아직 안 주무세요?
      notes:
        - phrase: still up
          meaning: 아직 안 자고 있는
          explanation: up만으로 깨어 있다는 뜻이 돼요. stay up은 안 자고 버티는 거예요.
    - id: s-4704-02
      speaker: Dad
      english: You promised to be home by eleven.
      korean: 열한 시까지 들어오기로 약속했잖아.
      notes:
        - phrase: by eleven
          meaning: 열한 시까지
          explanation: 마감 시각에는 by, 그때까지 계속되는 일에는 until을 써요.
    - id: s-4704-03
      speaker: Chloe
      english: I know, but the movie was really long.
      korean: 알아요, 근데 영화가 진짜 길었어요.
    - id: s-4704-04
      speaker: Dad
      english: I called you six times, Chloe.
      korean: 클로이, 아빠가 여섯 번이나 전화했어.
    - id: s-4704-05
      speaker: Chloe
      english: I turned my phone off and forgot about it.
      korean: 전화기를 꺼 놓고 깜빡했어요.
    - id: s-4704-06
      speaker: Dad
      english: I thought you were in an accident.
      korean: 사고라도 난 줄 알았잖니.
    - id: s-4704-07
      speaker: Chloe
      english: I'm sorry. It won't happen again.
      korean: 죄송해요. 다시는 안 그럴게요.
      notes:
        - phrase: It won't happen again
          meaning: 다시는 안 그럴게요
          explanation: 사과 뒤에 덧붙이는 다짐으로, 직장에서도 그대로 써요.
    - id: s-4704-08
      speaker: Dad
      english: Good. But you're staying home next weekend.
      korean: 그래. 그래도 다음 주말엔 집에 있어야 해.

- id: d-4705
  level: A2
  topic: Friends & Family
  title: The baby's first word
  voices: { Tariq: male, Molly: female }
  sentences:
    - id: s-4705-00
      speaker: Tariq
      english: Come quick! She just said her first word!
      korean: 빨리 와 봐! 애가 방금 처음으로 말을 했어!
    - id: s-4705-01
      speaker: Molly
      english: Are you kidding? I was gone for one minute!
      korean: 정말이야? 나 딱 1분 자리 비웠는데!
      notes:
        - phrase: was gone
          meaning: 자리에 없었다
          explanation: be gone은 어디 가고 없는 상태를 말해요. 기간은 for로 붙여요.
    - id: s-4705-02
      speaker: Molly
      english: Did she say Mommy?
      korean: 엄마라고 했어?
    - id: s-4705-03
      speaker: Tariq
      english: No, and she didn't say Daddy.
      korean: 아니, 아빠라고도 안 했어.
    - id: s-4705-04
      speaker: Molly
      english: Then what did she say?
      korean: 그럼 뭐라고 했는데?
    - id: s-4705-05
      speaker: Tariq
      english: She pointed at the dog and said Coco.
      korean: 강아지를 가리키면서 코코라고 했어.
      notes:
        - phrase: pointed at
          meaning: ~을 가리켰다
          explanation: 손가락으로 가리키는 대상 앞에는 at이나 to를 써요.
    - id: s-4705-06
      speaker: Molly
      english: I get up with her three times a night!
      korean: 밤마다 세 번씩 일어나서 돌보는 건 난데!
      notes:
        - phrase: three times a night
          meaning: 하룻밤에 세 번
          explanation: 여기서 a는 '~마다'예요. twice a week도 같은 구조예요.
    - id: s-4705-07
      speaker: Tariq
      english: I know. Come sit here, and maybe she'll say it again.
      korean: 알지. 여기 와서 앉아 봐. 또 말할지도 몰라.

- id: d-4706
  level: A2
  topic: Friends & Family
  title: One day late
  voices: { Jiho: male, Carmen: female }
  sentences:
    - id: s-4706-00
      speaker: Jiho
      english: Happy birthday! I remembered this year!
      korean: 생일 축하해! 올해는 안 까먹었지!
    - id: s-4706-01
      speaker: Carmen
      english: That's sweet, but it was yesterday.
      korean: 고맙긴 한데 어제였어.
    - id: s-4706-02
      speaker: Jiho
      english: No! How can I make it up to you?
      korean: 안 돼! 어떻게 하면 만회할 수 있을까?
      notes:
        - phrase: make it up to you
          meaning: (잘못을) 만회하다
          explanation: 서운하게 한 일을 다른 걸로 갚겠다고 할 때 써요.
    - id: s-4706-03
      speaker: Carmen
      english: A big piece of cake is a good start.
      korean: 일단 큼직한 케이크 한 조각부터 시작해 봐.

- id: d-4707
  level: A2
  topic: Friends & Family
  title: A name for the baby
  voices: { Sora: female, Nate: male }
  sentences:
    - id: s-4707-00
      speaker: Sora
      english: The baby is due in three weeks.
      korean: 예정일이 3주 남았어.
      notes:
        - phrase: is due
          meaning: 태어날 예정이다
          explanation: 아기나 산모 둘 다 주어가 될 수 있어요. 출산 예정일은 due date예요.
    - id: s-4707-01
      speaker: Sora
      english: And we still don't have a name for her.
      korean: 그런데 아직도 이름을 못 정했잖아.
    - id: s-4707-02
      speaker: Nate
      english: What about Margaret? It was my grandmother's name.
      korean: 마거릿은 어때? 우리 할머니 성함이었는데.
    - id: s-4707-03
      speaker: Sora
      english: It's pretty, but it's hard for my parents to say.
      korean: 예쁜데 우리 부모님이 발음하시기 어려워.
    - id: s-4707-04
      speaker: Nate
      english: Good point. We need something shorter.
      korean: 그러네. 더 짧은 게 필요하겠다.
      notes:
        - phrase: Good point
          meaning: 맞는 말이야
          explanation: 미처 생각 못 한 점을 상대가 짚어 줬을 때 써요.
    - id: s-4707-05
      speaker: Sora
      english: How do you feel about Amy?
      korean: 에이미는 어떤 것 같아?
      notes:
        - phrase: How do you feel about
          meaning: ~은 어떤 것 같아?
          explanation: 제안하면서 상대의 속마음을 조심스럽게 물을 때 좋아요.
    - id: s-4707-06
      speaker: Nate
      english: No, I knew an Amy in first grade.
      korean: 안 돼, 1학년 때 에이미라는 애가 있었거든.
      notes:
        - phrase: an Amy
          meaning: 에이미라는 사람
          explanation: 이름 앞에 a나 an을 붙이면 그 이름을 가진 어떤 사람이라는 뜻이에요.
    - id: s-4707-07
      speaker: Nate
      english: She put gum in my hair.
      korean: 걔가 내 머리에 껌을 붙였어.
    - id: s-4707-08
      speaker: Sora
      english: That was thirty years ago!
      korean: 그게 30년 전이야!
    - id: s-4707-09
      speaker: Nate
      english: And I'm still angry about it.
      korean: 난 아직도 화가 안 풀렸어.
    - id: s-4707-10
      speaker: Sora
      english: Okay, what works in both Korean and English?
      korean: 그럼 한국어랑 영어 둘 다 되는 이름이 뭐가 있지?
      notes:
        - phrase: works
          meaning: 통하다, 괜찮다
          explanation: 사람이 아닌 것이 주어면 목적에 잘 맞는다는 뜻으로 자주 써요.
    - id: s-4707-11
      speaker: Nate
      english: Is Hannah a Korean name, too?
      korean: 해나는 한국 이름도 돼?
    - id: s-4707-12
      speaker: Sora
      english: Yes, and my mom can say it easily.
      korean: 응, 우리 엄마도 쉽게 부르실 수 있고.
    - id: s-4707-13
      speaker: Nate
      english: Let's try it. Hello in there, Hannah.
      korean: 한번 불러 보자. 안에 있니, 해나야?
    - id: s-4707-14
      speaker: Sora
      english: Oh! She just kicked me really hard.
      korean: 어머! 방금 엄청 세게 찼어.
    - id: s-4707-15
      speaker: Nate
      english: Does that mean yes or no?
      korean: 좋다는 뜻이야, 싫다는 뜻이야?
    - id: s-4707-16
      speaker: Sora
      english: I'm tired, so it means yes.
      korean: 나 피곤하니까 좋다는 뜻이야.
    - id: s-4707-17
      speaker: Nate
      english: Then Hannah it is.
      korean: 그럼 해나로 결정이다.
      notes:
        - phrase: Hannah it is
          meaning: 해나로 결정
          explanation: 고른 것 뒤에 it is를 붙이면 '그걸로 하자'가 돼요. Pizza it is처럼 써요.

- id: d-4708
  level: A2
  topic: Friends & Family
  title: Dad is turning sixty
  voices: { Leah: female, Jonah: male }
  sentences:
    - id: s-4708-00
      speaker: Leah
      english: Dad turns sixty next month.
      korean: 아빠 다음 달에 예순 되셔.
      notes:
        - phrase: turns sixty
          meaning: 예순 살이 되다
          explanation: 생일을 맞아 몇 살이 된다고 할 때는 become보다 turn을 써요.
    - id: s-4708-01
      speaker: Leah
      english: What should we get him?
      korean: 뭘 사 드려야 할까?
      notes:
        - phrase: get him
          meaning: 그에게 사 주다
          explanation: 선물 얘기에서는 buy 대신 get을 흔히 써요.
    - id: s-4708-02
      speaker: Jonah
      english: I asked him, and he doesn't want anything.
      korean: 여쭤봤는데 아무것도 필요 없으시대.
    - id: s-4708-03
      speaker: Leah
      english: He says that every year.
      korean: 해마다 그러시잖아.
    - id: s-4708-04
      speaker: Jonah
      english: How about a nice new wallet?
      korean: 좋은 지갑 하나 새로 사 드릴까?
    - id: s-4708-05
      speaker: Leah
      english: The last one is still in the box.
      korean: 지난번 것도 아직 상자째 그대로야.
    - id: s-4708-06
      speaker: Jonah
      english: Well, he always says we don't visit enough.
      korean: 음, 우리가 자주 안 온다는 말씀은 늘 하시지.
    - id: s-4708-07
      speaker: Leah
      english: That's it! Let's both go home for a week.
      korean: 그거다! 우리 둘 다 일주일 동안 집에 가 있자.
      notes:
        - phrase: That's it
          meaning: 바로 그거야
          explanation: 찾던 답이 나왔을 때 외쳐요. 상황에 따라 '그게 다야'도 돼요.
    - id: s-4708-08
      speaker: Jonah
      english: Okay, I'll ask for some days off.
      korean: 좋아, 며칠 휴가 신청할게.

- id: d-4709
  level: A2
  topic: Friends & Family
  title: Can you watch my dog?
  voices: { Felix: male, Wendy: female }
  sentences:
    - id: s-4709-00
      speaker: Felix
      english: Can I ask you a big favor?
      korean: 큰 부탁 하나 해도 돼?
    - id: s-4709-01
      speaker: Wendy
      english: It depends. Are you moving again?
      korean: 뭐냐에 따라 다르지. 또 이사해?
      notes:
        - phrase: It depends
          meaning: 경우에 따라 달라
          explanation: 조건을 더 들어 봐야 답할 수 있을 때 써요.
    - id: s-4709-02
      speaker: Felix
      english: No, could you watch my dog this weekend?
      korean: 아니, 이번 주말에 우리 개 좀 봐 줄 수 있어?
      notes:
        - phrase: watch my dog
          meaning: 개를 봐 주다
          explanation: 아이나 동물, 짐을 잠시 맡아 '봐 주다'는 watch예요.
    - id: s-4709-03
      speaker: Wendy
      english: Sure! Is there anything I should know?
      korean: 그럼! 내가 알아 둘 거 있어?
    - id: s-4709-04
      speaker: Felix
      english: He needs a walk at six every morning.
      korean: 매일 아침 여섯 시에 산책시켜야 돼.
    - id: s-4709-05
      speaker: Wendy
      english: At six? Even on Sunday?
      korean: 여섯 시? 일요일에도?
    - id: s-4709-06
      speaker: Felix
      english: Yes, and he's afraid of the dark.
      korean: 응, 그리고 어두운 걸 무서워해.
    - id: s-4709-07
      speaker: Felix
      english: So he'll probably sleep in your bed.
      korean: 그래서 아마 네 침대에서 잘 거야.
    - id: s-4709-08
      speaker: Wendy
      english: He's bigger than I am, Felix!
      korean: 펠릭스, 걔 나보다 크잖아!
    - id: s-4709-09
      speaker: Felix
      english: I know. I owe you one.
      korean: 알아. 이 신세는 꼭 갚을게.
      notes:
        - phrase: I owe you one
          meaning: 신세 한번 졌네
          explanation: 도움을 받고 다음에 갚겠다는 뜻으로 하는 감사 인사예요.

- id: d-4710
  level: A2
  topic: Friends & Family
  title: A bag full of Mom's food
  voices: { Woojin: male, Mom: female }
  sentences:
    - id: s-4710-00
      speaker: Woojin
      english: Mom, I live alone, so I can't eat all this.
      korean: 엄마, 저 혼자 살아서 이거 다 못 먹어요.
    - id: s-4710-01
      speaker: Mom
      english: Then share it, and bring back my dishes.
      korean: 그럼 나눠 먹어. 그릇은 도로 가져오고.
      notes:
        - phrase: bring back
          meaning: 도로 가져오다
          explanation: 말하는 사람이 있는 곳으로 다시 가져올 때는 take가 아니라 bring을 써요.

- id: d-4711
  level: A2
  topic: Friends & Family
  title: The story behind my name
  voices: { Gina: female, Otis: male }
  sentences:
    - id: s-4711-00
      speaker: Gina
      english: Otis is an unusual name for someone your age.
      korean: 네 또래치고 오티스는 흔치 않은 이름이네.
    - id: s-4711-01
      speaker: Otis
      english: I was named after my grandfather.
      korean: 할아버지 이름을 딴 거야.
      notes:
        - phrase: named after
          meaning: ~의 이름을 딴
          explanation: 미국에서는 존경의 뜻으로 집안 어른의 이름을 아이에게 그대로 붙이기도 해요.
    - id: s-4711-02
      speaker: Otis
      english: I was born on his birthday.
      korean: 내가 할아버지 생신날 태어났거든.
    - id: s-4711-03
      speaker: Gina
      english: So you were his birthday present!
      korean: 그럼 네가 생신 선물이었네!

- id: d-4712
  level: A2
  topic: Friends & Family
  title: Who gets the front seat?
  voices: { Tyler: male-2, Abby: female, Dad: male }
  sentences:
    - id: s-4712-00
      speaker: Tyler
      english: I'm sitting in front. I got here first.
      korean: 내가 앞에 앉을 거야. 내가 먼저 왔어.
    - id: s-4712-01
      speaker: Abby
      english: No, you sat there yesterday!
      korean: 안 돼, 오빠는 어제 앉았잖아!
    - id: s-4712-02
      speaker: Tyler
      english: My legs are longer than yours.
      korean: 내 다리가 네 다리보다 길잖아.
    - id: s-4712-03
      speaker: Abby
      english: Dad, he just pushed me!
      korean: 아빠, 오빠가 방금 나 밀었어요!
    - id: s-4712-04
      speaker: Tyler
      english: Well, she started it!
      korean: 얘가 먼저 그랬어요!
      notes:
        - phrase: she started it
          meaning: 쟤가 먼저 그랬어요
          explanation: 싸움을 누가 먼저 걸었는지 이를 때 아이들이 꼭 하는 말이에요.
    - id: s-4712-05
      speaker: Dad
      english: That's enough. I don't care who started it.
      korean: 그만해. 누가 먼저 그랬든 상관없어.
      notes:
        - phrase: That's enough
          meaning: 그만해
          explanation: "'충분하다'에서 나온 말로, 더는 못 봐주겠다고 할 때 써요."
    - id: s-4712-06
      speaker: Dad
      english: Can you take turns, or not?
      korean: 번갈아 앉을 수 있어, 없어?
      notes:
        - phrase: take turns
          meaning: 번갈아 하다
          explanation: 차례가 여러 번 오가니까 turns는 복수형이에요.
    - id: s-4712-07
      speaker: Abby
      english: Yes, but I have to go first.
      korean: 할 수 있는데 제가 먼저여야 해요.
    - id: s-4712-08
      speaker: Dad
      english: Okay, both of you get in the back.
      korean: 됐다, 둘 다 뒤에 타.
    - id: s-4712-09
      speaker: Dad
      english: The pizza is riding in front today.
      korean: 오늘 앞자리에는 피자가 탄다.

- id: d-4713
  level: A2
  topic: Friends & Family
  title: When Grandma was young
  voices: { Milo: male, Grandma: female }
  sentences:
    - id: s-4713-00
      speaker: Milo
      english: Grandma, where did you grow up?
      korean: 할머니는 어디서 자라셨어요?
      notes:
        - phrase: grow up
          meaning: 자라다
          explanation: 사람이 어린 시절을 보낸다고 할 때는 up을 꼭 붙여요.
    - id: s-4713-01
      speaker: Grandma
      english: On a small farm near the mountains.
      korean: 산 근처 작은 농장에서 자랐지.
    - id: s-4713-02
      speaker: Grandma
      english: There were nine of us in three rooms.
      korean: 방 세 칸에 아홉 식구가 살았단다.
      notes:
        - phrase: nine of us
          meaning: 우리 아홉 명
          explanation: 일행이나 식구 수는 There are 뒤에 '숫자 + of us'로 말해요.
    - id: s-4713-03
      speaker: Milo
      english: Did you have your own bed?
      korean: 할머니 침대는 따로 있었어요?
    - id: s-4713-04
      speaker: Grandma
      english: No, I shared one with two sisters.
      korean: 아니, 언니 둘이랑 하나를 같이 썼지.
    - id: s-4713-05
      speaker: Milo
      english: What did you do for fun?
      korean: 뭐 하고 노셨어요?
      notes:
        - phrase: for fun
          meaning: 재미로
          explanation: do for fun은 hobby라는 단어 없이 여가를 묻는 자연스러운 방법이에요.
    - id: s-4713-06
      speaker: Grandma
      english: We swam in the river and climbed trees.
      korean: 강에서 헤엄도 치고 나무도 탔지.
    - id: s-4713-07
      speaker: Milo
      english: You climbed trees? I can't imagine that.
      korean: 할머니가 나무를 타셨다고요? 상상이 안 돼요.
    - id: s-4713-08
      speaker: Grandma
      english: I was faster than all the boys.
      korean: 남자애들 누구보다도 빨랐단다.
    - id: s-4713-09
      speaker: Milo
      english: Did you ever get in trouble?
      korean: 혼나신 적도 있어요?
      notes:
        - phrase: get in trouble
          meaning: 혼나다
          explanation: 일상 대화에서는 be scolded보다 이 표현을 훨씬 많이 써요.
    - id: s-4713-10
      speaker: Grandma
      english: Oh, all the time.
      korean: 아이고, 맨날 혼났지.
      notes:
        - phrase: all the time
          meaning: 맨날, 늘
          explanation: always와 비슷하지만 문장 끝에 두거나 단독으로 써요.
    - id: s-4713-11
      speaker: Grandma
      english: One day, I took some apples from the neighbor's tree.
      korean: 하루는 옆집 나무에서 사과를 몇 개 땄어.
    - id: s-4713-12
      speaker: Milo
      english: Did anybody see you?
      korean: 누가 봤어요?
    - id: s-4713-13
      speaker: Grandma
      english: Their son did, but he never told anyone.
      korean: 그 집 아들이 봤는데 아무한테도 말을 안 하더구나.
    - id: s-4713-14
      speaker: Milo
      english: That was nice. Where is he now?
      korean: 착하네요. 그분은 지금 어디 계세요?
    - id: s-4713-15
      speaker: Grandma
      english: He's in the kitchen, washing the dishes.
      korean: 부엌에서 설거지하고 있지.
    - id: s-4713-16
      speaker: Milo
      english: Wait, that boy was Grandpa?
      korean: 잠깐, 그 애가 할아버지였어요?
    - id: s-4713-17
      speaker: Grandma
      english: Yes, and he still brings me apples.
      korean: 그래, 지금도 나한테 사과를 갖다준단다.

- id: d-4714
  level: A2
  topic: Friends & Family
  title: Coffee on a borrowed book
  voices: { Imani: female, Russ: male }
  sentences:
    - id: s-4714-00
      speaker: Imani
      english: Do you remember the book you lent me?
      korean: 네가 빌려준 책 기억나?
      notes:
        - phrase: lent me
          meaning: 나에게 빌려줬다
          explanation: 빌려주는 건 lend, 빌리는 건 borrow예요. lent는 lend의 과거형이에요.
    - id: s-4714-01
      speaker: Russ
      english: Of course. Are you done with it?
      korean: 그럼. 다 봤어?
      notes:
        - phrase: done with
          meaning: ~을 다 쓴, 다 본
          explanation: 책, 그릇, 컴퓨터 등 무엇이든 볼일이 끝났을 때 쓸 수 있어요.
    - id: s-4714-02
      speaker: Imani
      english: Yes, but I spilled coffee all over it.
      korean: 응, 근데 거기다 커피를 왕창 쏟았어.
    - id: s-4714-03
      speaker: Imani
      english: So I bought you a new one. Here.
      korean: 그래서 새걸로 샀어. 여기.
    - id: s-4714-04
      speaker: Russ
      english: You didn't have to do that!
      korean: 그럴 필요까진 없었는데!
      notes:
        - phrase: didn't have to
          meaning: 안 그래도 됐는데
          explanation: 선물이나 호의를 받고 고마움을 표현할 때 자주 써요.
    - id: s-4714-05
      speaker: Russ
      english: But do you still have the old one?
      korean: 근데 원래 책 아직 갖고 있어?
    - id: s-4714-06
      speaker: Imani
      english: Yes, but half the pages are brown.
      korean: 응, 근데 절반이 갈색이 됐어.
    - id: s-4714-07
      speaker: Russ
      english: That's okay. My dad wrote a note inside.
      korean: 괜찮아. 안에 아빠가 써 주신 글이 있거든.
    - id: s-4714-08
      speaker: Imani
      english: Oh, that page is fine. I'll bring it tomorrow.
      korean: 아, 그 장은 멀쩡해. 내일 가져올게.

- id: d-4715
  level: A2
  topic: Friends & Family
  title: Room for one more?
  voices: { Pablo: male, Heidi: female }
  sentences:
    - id: s-4715-00
      speaker: Pablo
      english: Is it okay if I bring my brother tonight?
      korean: 오늘 밤에 내 동생 데려가도 돼?
      notes:
        - phrase: Is it okay if
          meaning: ~해도 괜찮아?
          explanation: 허락을 구하는 편한 표현으로, 뒤에는 현재형 문장이 와요.
    - id: s-4715-01
      speaker: Pablo
      english: He's new in town and doesn't know anyone.
      korean: 이 동네 온 지 얼마 안 돼서 아는 사람이 없거든.
    - id: s-4715-02
      speaker: Heidi
      english: Of course. Tell him dinner starts at seven.
      korean: 물론이지. 저녁은 일곱 시에 시작한다고 전해 줘.

- id: d-4716
  level: A2
  topic: Friends & Family
  title: How was the blind date?
  voices: { Trent: male, Yeji: female }
  sentences:
    - id: s-4716-00
      speaker: Trent
      english: So, how did your blind date go?
      korean: 그래서 소개팅은 어떻게 됐어?
      notes:
        - phrase: blind date
          meaning: 소개팅
          explanation: 모르는 사람을 소개로 만나는 자리예요. meeting은 회의라는 뜻이라 통하지 않아요.
    - id: s-4716-01
      speaker: Yeji
      english: Well, the pasta was really good.
      korean: 음, 파스타는 정말 맛있었어.
    - id: s-4716-02
      speaker: Trent
      english: That bad? But Eric is such a nice guy.
      korean: 그 정도였어? 에릭 진짜 괜찮은 앤데.
    - id: s-4716-03
      speaker: Yeji
      english: He's nice, but he's not my type.
      korean: 착하긴 한데 내 스타일은 아니야.
      notes:
        - phrase: not my type
          meaning: 내 스타일이 아닌
          explanation: 끌리는 사람의 유형은 style이 아니라 type이라고 해요.
    - id: s-4716-04
      speaker: Yeji
      english: He talked about his car for two hours.
      korean: 두 시간 동안 자기 차 얘기만 하더라.
    - id: s-4716-05
      speaker: Trent
      english: He does that when he's nervous.
      korean: 걔가 긴장하면 그래.
    - id: s-4716-06
      speaker: Yeji
      english: He showed me forty pictures of it.
      korean: 차 사진을 마흔 장이나 보여 줬어.
    - id: s-4716-07
      speaker: Trent
      english: Won't you give him one more chance?
      korean: 기회 한 번만 더 주면 안 돼?
    - id: s-4716-08
      speaker: Yeji
      english: No, and please stop setting me up.
      korean: 싫어, 그리고 이제 소개 좀 그만해 줘.
      notes:
        - phrase: setting me up
          meaning: 나에게 사람을 소개해 주는 것
          explanation: 누구를 소개하는지는 set me up with Eric처럼 with로 붙여요.

- id: d-4717
  level: A2
  topic: Friends & Family
  title: A very small pair of shoes
  voices: { Paige: female, Dad: male }
  sentences:
    - id: s-4717-00
      speaker: Paige
      english: Dad, we got you a little present.
      korean: 아빠, 저희가 작은 선물 하나 준비했어요.
    - id: s-4717-01
      speaker: Dad
      english: What for? It's not my birthday.
      korean: 웬 선물? 생일도 아닌데.
      notes:
        - phrase: What for
          meaning: 왜? 무슨 일로?
          explanation: 이유나 목적을 짧게 되물을 때 써요.
    - id: s-4717-02
      speaker: Paige
      english: Just open it, and you'll see.
      korean: 그냥 열어 보시면 알아요.
    - id: s-4717-03
      speaker: Dad
      english: Shoes? These are much too small for me.
      korean: 신발? 이건 나한테 너무 작은데.
    - id: s-4717-04
      speaker: Paige
      english: They're not for you. Think about it.
      korean: 아빠 신으실 게 아니에요. 잘 생각해 보세요.
    - id: s-4717-05
      speaker: Dad
      english: Wait a minute. Are you having a baby?
      korean: 잠깐만. 너 아기 가졌니?
      notes:
        - phrase: having a baby
          meaning: 아기를 가진
          explanation: 진행형으로 쓰면 곧 낳을 예정, 즉 임신 중이라는 뜻이 돼요.
    - id: s-4717-06
      speaker: Paige
      english: Yes! You're going to be a grandpa in June.
      korean: 네! 6월이면 할아버지 되세요.
    - id: s-4717-07
      speaker: Dad
      english: I think I need to sit down.
      korean: 나 좀 앉아야겠다.
    - id: s-4717-08
      speaker: Paige
      english: You're already sitting down, Dad.
      korean: 아빠, 이미 앉아 계세요.
    - id: s-4717-09
      speaker: Dad
      english: Oh, honey, I can't wait.
      korean: 아이고, 우리 딸, 빨리 보고 싶구나.
      notes:
        - phrase: I can't wait
          meaning: 너무 기대돼
          explanation: 못 기다리겠다는 불평이 아니라 설레는 마음을 나타내요.

- id: d-4718
  level: A2
  topic: Friends & Family
  title: Saying goodbye to Bubbles
  voices: { Henry: male, Mom: female }
  sentences:
    - id: s-4718-00
      speaker: Henry
      english: Mom, why isn't my fish moving?
      korean: 엄마, 내 물고기가 왜 안 움직여?
    - id: s-4718-01
      speaker: Mom
      english: Come and sit with me, sweetie.
      korean: 우리 아들, 엄마 옆에 와서 앉아 봐.
    - id: s-4718-02
      speaker: Mom
      english: I'm afraid Bubbles died last night.
      korean: 속상하지만 버블스가 어젯밤에 죽었어.
      notes:
        - phrase: I'm afraid
          meaning: 안타깝지만
          explanation: 무섭다는 뜻이 아니라 나쁜 소식을 조심스럽게 꺼내는 말이에요.
    - id: s-4718-03
      speaker: Henry
      english: Is it because I gave him too much food?
      korean: 내가 밥을 너무 많이 줘서 그래?
    - id: s-4718-04
      speaker: Mom
      english: No, it's not your fault at all.
      korean: 아니야, 절대 네 잘못이 아니야.
      notes:
        - phrase: not your fault
          meaning: 네 잘못이 아닌
          explanation: 책임이 누구에게 있는지 말할 때는 mistake가 아니라 fault를 써요.
    - id: s-4718-05
      speaker: Mom
      english: He was very old for a fish.
      korean: 물고기치고는 나이가 아주 많았거든.
      notes:
        - phrase: for a fish
          meaning: 물고기치고는
          explanation: 이때 for는 비교의 기준을 나타내요. warm for March처럼 써요.
    - id: s-4718-06
      speaker: Henry
      english: I don't want a new one.
      korean: 나 새 물고기는 싫어.
    - id: s-4718-07
      speaker: Mom
      english: That's okay. You can just be sad today.
      korean: 괜찮아. 오늘은 그냥 슬퍼해도 돼.
    - id: s-4718-08
      speaker: Henry
      english: Can we put him under the cherry tree?
      korean: 벚나무 밑에 묻어 줘도 돼?

- id: d-4719
  level: A2
  topic: Friends & Family
  title: Something in your teeth
  voices: { Lena: female, Darius: male }
  sentences:
    - id: s-4719-00
      speaker: Lena
      english: Hey, you have something in your teeth.
      korean: 야, 너 이에 뭐 꼈어.
      notes:
        - phrase: something in your teeth
          meaning: 이에 낀 것
          explanation: "'끼다'라는 동사 없이 have와 in만으로 표현해요."
    - id: s-4719-01
      speaker: Darius
      english: Seriously? I just smiled in twenty pictures!
      korean: 진짜? 방금 웃으면서 사진을 스무 장이나 찍었는데!
    - id: s-4719-02
      speaker: Darius
      english: Why didn't you tell me sooner?
      korean: 왜 진작 말 안 했어?
      notes:
        - phrase: sooner
          meaning: 더 일찍, 진작
          explanation: soon의 비교급으로, 늦어서 아쉬운 일에 자주 붙여요.
    - id: s-4719-03
      speaker: Lena
      english: I just saw it now. Here, use my mirror.
      korean: 나도 방금 봤어. 자, 내 거울 써.

- id: d-4720
  level: A2
  topic: Friends & Family
  title: An invitation by hand
  voices: { Seho: male, Bridget: female }
  sentences:
    - id: s-4720-00
      speaker: Seho
      english: I wanted to give you this in person.
      korean: 이건 직접 만나서 주고 싶었어.
      notes:
        - phrase: in person
          meaning: 직접 만나서
          explanation: 전화나 우편이 아니라 얼굴을 보고 한다는 뜻이에요.
    - id: s-4720-01
      speaker: Bridget
      english: Your wedding invitation! When's the big day?
      korean: 청첩장이구나! 날짜가 언제야?
      notes:
        - phrase: the big day
          meaning: 중요한 날, 결혼식 날
          explanation: 결혼식처럼 오래 준비해 온 날을 가리켜요.
    - id: s-4720-02
      speaker: Seho
      english: April twelfth, at one in the afternoon.
      korean: 4월 12일 오후 한 시야.
    - id: s-4720-03
      speaker: Bridget
      english: Is it going to be a big wedding?
      korean: 식은 크게 해?
    - id: s-4720-04
      speaker: Seho
      english: We wanted about fifty people.
      korean: 우리는 오십 명쯤 생각했지.
    - id: s-4720-05
      speaker: Seho
      english: Then my mother made a list, and now it's three hundred.
      korean: 그런데 어머니가 명단을 만드시더니 삼백 명이 됐어.
    - id: s-4720-06
      speaker: Bridget
      english: Do you even know three hundred people?
      korean: 아는 사람이 삼백 명이나 되긴 해?
    - id: s-4720-07
      speaker: Seho
      english: No, so please sit where I can see you.
      korean: 아니, 그러니까 나한테 보이는 데 앉아 줘.
    - id: s-4720-08
      speaker: Bridget
      english: Don't worry. I wouldn't miss it.
      korean: 걱정 마. 꼭 갈게.
      notes:
        - phrase: I wouldn't miss it
          meaning: 꼭 갈게
          explanation: 무슨 일이 있어도 빠지지 않겠다며 초대를 반기는 말이에요.

- id: d-4721
  level: A2
  topic: Friends & Family
  title: Crying at three in the morning
  voices: { Joy: female, Amir: male }
  sentences:
    - id: s-4721-00
      speaker: Joy
      english: The baby's crying again. Are you awake?
      korean: 애가 또 우네. 자기 깼어?
    - id: s-4721-01
      speaker: Amir
      english: No, I'm fast asleep.
      korean: 아니, 푹 자는 중이야.
      notes:
        - phrase: fast asleep
          meaning: 깊이 잠든
          explanation: 여기서 fast는 '빨리'가 아니라 '깊이, 단단히'라는 뜻이에요.
    - id: s-4721-02
      speaker: Joy
      english: I got up at midnight and again at two.
      korean: 난 자정에 일어나고 두 시에 또 일어났어.
    - id: s-4721-03
      speaker: Amir
      english: You win. Go back to sleep.
      korean: 내가 졌다. 다시 자.
      notes:
        - phrase: You win
          meaning: 내가 졌어
          explanation: 말싸움에서 물러설 때 영어는 '네가 이겼다'고 해요.

- id: d-4722
  level: A2
  topic: Friends & Family
  title: Borrowing my sister's car
  voices: { Cody: male, Renee: female }
  sentences:
    - id: s-4722-00
      speaker: Cody
      english: How's my favorite sister today?
      korean: 내가 제일 좋아하는 우리 누나, 오늘 기분 어때?
    - id: s-4722-01
      speaker: Renee
      english: I'm your only sister. What do you want?
      korean: 누나라곤 나 하나잖아. 원하는 게 뭐야?
    - id: s-4722-02
      speaker: Cody
      english: Could I borrow your car on Saturday?
      korean: 토요일에 차 좀 빌려도 돼?
    - id: s-4722-03
      speaker: Renee
      english: Last time, you brought it back with no gas.
      korean: 지난번엔 기름 다 쓰고 갖다 놨잖아.
      notes:
        - phrase: gas
          meaning: 휘발유
          explanation: 미국에서 차에 넣는 기름은 gas예요. oil은 엔진 오일로 알아들어요.
    - id: s-4722-04
      speaker: Renee
      english: And I found French fries under the seat.
      korean: 좌석 밑에서 감자튀김도 나왔고.
    - id: s-4722-05
      speaker: Cody
      english: I'll fill it up this time, I promise.
      korean: 이번엔 가득 채워 놓을게, 약속해.
      notes:
        - phrase: fill it up
          meaning: (기름을) 가득 채우다
          explanation: 세 단어를 붙여서 '필리럽'처럼 발음해요.
    - id: s-4722-06
      speaker: Renee
      english: Will you wash it, too?
      korean: 세차도 할 거야?
    - id: s-4722-07
      speaker: Cody
      english: Inside and out. It'll look like new.
      korean: 안팎으로 싹 할게. 새 차 같을 거야.
      notes:
        - phrase: Inside and out
          meaning: 안팎으로
          explanation: 구석구석 빠짐없이라는 뜻으로, 뒤의 outside는 out으로 줄여요.
    - id: s-4722-08
      speaker: Renee
      english: Great. Wash it first, and then you get the keys.
      korean: 좋아. 세차부터 해. 그럼 열쇠 줄게.

- id: d-4723
  level: A2
  topic: Friends & Family
  title: A stranger at the family picnic
  voices: { Aunt Dot: female, Simon: male }
  sentences:
    - id: s-4723-00
      speaker: Aunt Dot
      english: Simon, is that you? Look how tall you are!
      korean: 사이먼, 너 맞니? 키 큰 것 좀 봐!
    - id: s-4723-01
      speaker: Simon
      english: Hi! I'm sorry, but how are we related?
      korean: 안녕하세요! 죄송한데 저희가 어떻게 되는 사이죠?
      notes:
        - phrase: related
          meaning: 친척 관계인
          explanation: 사람 사이에 쓰면 핏줄이나 결혼으로 이어져 있다는 뜻이에요.
    - id: s-4723-02
      speaker: Aunt Dot
      english: I'm Dot, from your mother's side.
      korean: 나 도트야, 너희 외가 쪽.
      notes:
        - phrase: your mother's side
          meaning: 외가 쪽
          explanation: 영어 호칭에는 친가와 외가 구분이 없어서 side로 밝혀요.
    - id: s-4723-03
      speaker: Aunt Dot
      english: Your grandmother is my older sister.
      korean: 너희 외할머니가 우리 언니란다.
    - id: s-4723-04
      speaker: Simon
      english: Oh, you sent me a card every Christmas!
      korean: 아, 크리스마스마다 카드 보내 주신 분이군요!
    - id: s-4723-05
      speaker: Aunt Dot
      english: That's right, with five dollars inside.
      korean: 그렇지, 5달러씩 넣어서.
    - id: s-4723-06
      speaker: Aunt Dot
      english: And you never wrote back.
      korean: 넌 답장 한 번 안 했고.
      notes:
        - phrase: wrote back
          meaning: 답장했다
          explanation: 동사에 back을 붙이면 받은 대로 돌려준다는 뜻이에요. call back도 같아요.
    - id: s-4723-07
      speaker: Simon
      english: You're right. Can I get you some pie?
      korean: 맞아요. 파이 좀 갖다드릴까요?
    - id: s-4723-08
      speaker: Aunt Dot
      english: Bring two pieces, and tell me about your life.
      korean: 두 조각 가져와서 사는 얘기 좀 해 보렴.

- id: d-4724
  level: A2
  topic: Friends & Family
  title: Running away after lunch
  voices: { Daisy: female, Dad: male }
  sentences:
    - id: s-4724-00
      speaker: Daisy
      english: I'm running away, and I'm never coming back.
      korean: 나 집 나갈 거야. 다시는 안 올 거야.
      notes:
        - phrase: running away
          meaning: 가출하는
          explanation: from home을 붙이지 않아도 아이가 말하면 집을 나간다는 뜻으로 통해요.
    - id: s-4724-01
      speaker: Dad
      english: I'm sorry to hear that. Is it about the carrots?
      korean: 그거 안타깝네. 당근 때문에 그래?
      notes:
        - phrase: sorry to hear that
          meaning: 안타깝다
          explanation: 사과가 아니라 안 좋은 소식을 들었을 때 하는 말이에요.
    - id: s-4724-02
      speaker: Daisy
      english: Yes. You always make me eat them.
      korean: 응. 아빠가 맨날 억지로 먹이잖아.
      notes:
        - phrase: make me eat
          meaning: 억지로 먹게 하다
          explanation: "'make + 사람' 뒤에는 to 없이 동사원형이 와요."
    - id: s-4724-03
      speaker: Dad
      english: Where are you going to live?
      korean: 어디서 살 건데?
    - id: s-4724-04
      speaker: Daisy
      english: At Grandma's. She's nicer than you.
      korean: 할머니 집. 할머니가 아빠보다 착해.
    - id: s-4724-05
      speaker: Dad
      english: That's true. How will you get there?
      korean: 그건 맞아. 거기까진 어떻게 가려고?
    - id: s-4724-06
      speaker: Daisy
      english: I can't cross the street alone. Can you drive me?
      korean: 나 혼자 길 못 건너잖아. 아빠가 태워 줄래?
    - id: s-4724-07
      speaker: Dad
      english: Sure, but I'm making pancakes right now.
      korean: 그래, 근데 아빠 지금 팬케이크 만드는 중인데.
    - id: s-4724-08
      speaker: Daisy
      english: Okay, I'll leave after the pancakes.
      korean: 그럼 팬케이크 먹고 나갈게.

- id: d-4725
  level: A2
  topic: Friends & Family
  title: You sound like your father
  voices: { Mrs. Cho: female, Aaron: male }
  sentences:
    - id: s-4725-00
      speaker: Mrs. Cho
      english: Frank, I need your help with my ladder.
      korean: 프랭크, 사다리 때문에 좀 도와줘야겠어요.
    - id: s-4725-01
      speaker: Aaron
      english: This is Aaron, his son. Dad's out right now.
      korean: 저 아들 에런이에요. 아빠는 지금 나가셨어요.
      notes:
        - phrase: This is
          meaning: (전화에서) 저는 ~예요
          explanation: 통화에서 자신을 밝힐 때는 I am보다 This is를 써요.
    - id: s-4725-02
      speaker: Mrs. Cho
      english: My goodness, you sound exactly like him!
      korean: 세상에, 목소리가 아빠랑 똑같구나!
    - id: s-4725-03
      speaker: Aaron
      english: I can hold a ladder like him, too.
      korean: 사다리도 아빠만큼 잘 잡아요.
    - id: s-4725-04
      speaker: Aaron
      english: I'll be right over.
      korean: 금방 건너갈게요.
      notes:
        - phrase: be right over
          meaning: 금방 그리로 가다
          explanation: 가까운 곳에 있는 상대에게 바로 가겠다고 할 때 써요.

- id: d-4726
  level: A2
  topic: Friends & Family
  title: The night before the army
  voices: { Minji: female, Taeho: male }
  sentences:
    - id: s-4726-00
      speaker: Minji
      english: You look so different with short hair.
      korean: 머리 짧으니까 완전 딴사람 같다.
    - id: s-4726-01
      speaker: Taeho
      english: Don't laugh. My head feels really cold.
      korean: 웃지 마. 머리가 너무 시려.
    - id: s-4726-02
      speaker: Minji
      english: Are you nervous about joining the army tomorrow?
      korean: 내일 입대하는 거 떨려?
      notes:
        - phrase: joining the army
          meaning: 입대하는 것
          explanation: 군대에 '간다'고 할 때는 구성원이 된다는 뜻의 join을 써요.
    - id: s-4726-03
      speaker: Taeho
      english: Kind of. I'm more worried about Mom.
      korean: 좀 그래. 난 엄마가 더 걱정이야.
      notes:
        - phrase: Kind of
          meaning: 좀, 약간
          explanation: 그렇다고 딱 잘라 말하기 애매할 때 써요. '카인다'처럼 들려요.
    - id: s-4726-04
      speaker: Minji
      english: She cried when she washed your socks today.
      korean: 오늘 네 양말 빨다가 우시더라.
    - id: s-4726-05
      speaker: Taeho
      english: Please have dinner with her more often.
      korean: 엄마랑 저녁 좀 더 자주 먹어 줘.
    - id: s-4726-06
      speaker: Minji
      english: I will. And I'll visit you with fried chicken.
      korean: 그럴게. 치킨 들고 면회도 가고.
    - id: s-4726-07
      speaker: Taeho
      english: Thanks. And stay out of my room.
      korean: 고마워. 그리고 내 방엔 들어가지 마.
      notes:
        - phrase: stay out of
          meaning: ~에 들어가지 않다
          explanation: 장소뿐 아니라 남의 일에 끼어들지 말라고 할 때도 써요.
    - id: s-4726-08
      speaker: Minji
      english: Okay. Just come home safe, Taeho.
      korean: 알았어. 태호야, 무사히만 돌아와.

- id: d-4727
  level: A2
  topic: Friends & Family
  title: What's his wife's name?
  voices: { Gus: male, Tanya: female }
  sentences:
    - id: s-4727-00
      speaker: Gus
      english: Quick, what's Peter's wife's name again?
      korean: 빨리, 피터 아내 이름이 뭐였더라?
    - id: s-4727-01
      speaker: Tanya
      english: I have no idea. He's your friend!
      korean: 전혀 모르겠는데. 자기 친구잖아!
      notes:
        - phrase: I have no idea
          meaning: 전혀 모르겠어
          explanation: I don't know보다 강해서 짐작도 안 간다는 느낌이에요.
    - id: s-4727-02
      speaker: Gus
      english: But we went to their wedding last year!
      korean: 작년에 우리 그 집 결혼식에도 갔잖아!
    - id: s-4727-03
      speaker: Tanya
      english: Here they come. Just smile a lot.
      korean: 저기 온다. 그냥 많이 웃어.

- id: d-4728
  level: A2
  topic: Friends & Family
  title: The box under the tree
  voices: { Rafael: male, Kim: female, Doug: male-2 }
  sentences:
    - id: s-4728-00
      speaker: Rafael
      english: I found it! It was right under the tree.
      korean: 찾았다! 나무 바로 밑에 있었어.
    - id: s-4728-01
      speaker: Kim
      english: I can't believe we hid this twenty years ago.
      korean: 우리가 이걸 20년 전에 숨겼다니 믿기지가 않아.
      notes:
        - phrase: I can't believe
          meaning: ~라니 믿기지 않아
          explanation: 의심한다기보다 놀랍거나 감회가 새로울 때 써요.
    - id: s-4728-02
      speaker: Doug
      english: Hurry up and open it!
      korean: 얼른 열어 봐!
    - id: s-4728-03
      speaker: Rafael
      english: Here's a photo of the three of us.
      korean: 우리 셋이 찍은 사진이 있네.
    - id: s-4728-04
      speaker: Kim
      english: Why did I have that terrible haircut?
      korean: 난 머리를 왜 저 모양으로 하고 다녔지?
    - id: s-4728-05
      speaker: Rafael
      english: And there's a letter from Doug to Kim.
      korean: 그리고 더그가 킴한테 쓴 편지도 있어.
    - id: s-4728-06
      speaker: Doug
      english: Oh, no. I forgot all about that.
      korean: 아, 안 돼. 까맣게 잊고 있었네.
      notes:
        - phrase: forgot all about
          meaning: 까맣게 잊었다
          explanation: all을 넣으면 완전히 잊고 있었다는 점이 강조돼요.
    - id: s-4728-07
      speaker: Kim
      english: Doug, you had a crush on me?
      korean: 더그, 너 나 좋아했었어?
      notes:
        - phrase: had a crush on
          meaning: ~를 짝사랑했다
          explanation: 혼자 설레며 좋아하는 마음을 말해요. love보다 가벼워요.
    - id: s-4728-08
      speaker: Doug
      english: I was twelve, and you had a great bike.
      korean: 난 열두 살이었고 넌 멋진 자전거가 있었잖아.
    - id: s-4728-09
      speaker: Rafael
      english: Let's add a new photo and put the box back.
      korean: 새 사진 하나 넣고 상자 다시 묻어 두자.

- id: d-4729
  level: A2
  topic: Friends & Family
  title: Our first night out as parents
  voices: { Elise: female, Malik: male }
  sentences:
    - id: s-4729-00
      speaker: Elise
      english: This is our first dinner out in eight months.
      korean: 여덟 달 만에 처음 하는 외식이네.
      notes:
        - phrase: in eight months
          meaning: 여덟 달 만에
          explanation: first와 함께 쓰는 'in + 기간'은 '~ 만에'라는 뜻이에요.
    - id: s-4729-01
      speaker: Malik
      english: Let's not talk about the baby tonight.
      korean: 오늘 밤엔 애 얘기 하지 말자.
      notes:
        - phrase: Let's not
          meaning: ~하지 말자
          explanation: Let's의 부정은 바로 뒤에 not만 넣으면 돼요.
    - id: s-4729-02
      speaker: Elise
      english: Good idea. What did we talk about before?
      korean: 좋아. 우리 예전엔 무슨 얘기 했더라?
    - id: s-4729-03
      speaker: Malik
      english: I don't remember. Movies, maybe?
      korean: 기억이 안 나네. 영화였나?
    - id: s-4729-04
      speaker: Elise
      english: Are you looking at your phone under the table?
      korean: 지금 식탁 밑으로 휴대폰 보는 거야?
    - id: s-4729-05
      speaker: Malik
      english: Your mom just sent a picture of him.
      korean: 장모님이 방금 애 사진을 보내셨어.
    - id: s-4729-06
      speaker: Elise
      english: Let me see. Oh, he's wearing the duck hat!
      korean: 어디 봐. 어머, 오리 모자 썼네!
    - id: s-4729-07
      speaker: Malik
      english: Do you want to get dessert to go?
      korean: 디저트는 포장해 갈까?
      notes:
        - phrase: to go
          meaning: 포장으로
          explanation: 음식 뒤에 붙이면 가져가서 먹겠다는 뜻이에요.
    - id: s-4729-08
      speaker: Elise
      english: Yes, please. I'll get our coats.
      korean: 응, 그러자. 내가 외투 가져올게.

- id: d-4730
  level: A2
  topic: Friends & Family
  title: Leaving the party early
  voices: { Hugo: male, Stella: female }
  sentences:
    - id: s-4730-00
      speaker: Hugo
      english: You're leaving already? It's only nine thirty.
      korean: 벌써 가? 이제 아홉 시 반인데.
    - id: s-4730-01
      speaker: Stella
      english: I had a great time, but I should get going.
      korean: 정말 재밌었는데 이제 가 봐야겠어.
      notes:
        - phrase: get going
          meaning: 슬슬 가 보다
          explanation: 자리에서 일어날 때 go만 쓰는 것보다 부드럽게 들려요.
    - id: s-4730-02
      speaker: Hugo
      english: You'll miss my song. I practiced all week.
      korean: 내 노래 못 듣겠네. 일주일 내내 연습했는데.
    - id: s-4730-03
      speaker: Stella
      english: I know, Hugo. I live upstairs.
      korean: 알아, 휴고. 나 위층 살잖아.

- id: d-4731
  level: A2
  topic: Friends & Family
  title: A sweater from Grandma
  voices: { Mom: female, Oscar: male }
  sentences:
    - id: s-4731-00
      speaker: Mom
      english: Did you thank Grandma for the sweater?
      korean: 할머니께 스웨터 감사하다고 말씀드렸니?
      notes:
        - phrase: thank Grandma for
          meaning: 할머니께 ~을 감사드리다
          explanation: thank 뒤에는 to 없이 사람이 바로 오고, 고마운 일은 for로 이어요.
    - id: s-4731-01
      speaker: Oscar
      english: Not yet. It has a train on it, Mom.
      korean: 아직요. 엄마, 거기 기차가 그려져 있어요.
    - id: s-4731-02
      speaker: Oscar
      english: Does she know I'm twenty-six?
      korean: 할머니는 제가 스물여섯인 거 아세요?
    - id: s-4731-03
      speaker: Mom
      english: Put it on, smile, and send her a picture.
      korean: 입고, 웃고, 사진 찍어서 보내 드려.
